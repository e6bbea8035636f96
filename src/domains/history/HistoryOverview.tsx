import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { useCardStyles } from "@/components/layout/Card";
import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import type { HistoryFilter } from "@/rules/history/historyQuery";
import { describeTally } from "@/rules/text/money";
import { counted, dotted } from "@/rules/text/wording";
import { shareFile } from "@/services/files";
import { actions, useCurrency, useToday } from "@/store";
import { SPACE } from "@/theme";
import { attempt } from "../shared/attempt";
import { FilterChips } from "./FilterChips";
import { ItemPrices } from "./ItemPrices";
import { MonthChart } from "./MonthChart";
import type { ShownHistory } from "./useHistoryView";

interface Props {
  filter: HistoryFilter;
  view: ShownHistory;
  /** Left out while selecting. */
  onSelect?: () => void;
}

/** What stands above the entries: the filters, and what they add up to. */
export function HistoryOverview({ filter, view, onSelect }: Props) {
  const { ground } = useCardStyles();
  const currency = useCurrency();
  const today = useToday();
  const { total, complete } = view;

  const exportCsv = () =>
    attempt("The history could not be exported.", async () => {
      const chunks = await actions.exportHistory(view.days.flatMap((day) => day.entries));
      await shareFile(`purchases-${today}.csv`, "text/csv", chunks);
    });

  return (
    <View style={styles.overview}>
      <FilterChips filter={filter} />
      {(!complete || view.months.size > 0) && (
        <MonthChart months={complete ? view.months : undefined} chosen={filter.month} />
      )}
      {filter.itemId !== undefined && complete && total.count > 0 && (
        <ItemPrices itemId={filter.itemId} days={view.days} />
      )}
      <Row wrap justify="flex-end" style={[ground, styles.summary]}>
        <Label type="strong" testID="history-summary" style={styles.total}>
          {complete
            ? dotted(counted(total.count, "entry", "entries"), describeTally(total, currency))
            : "Adding up…"}
        </Label>
        {onSelect && (
          <Button kind="link" label="Select" disabled={view.days.length === 0} onPress={onSelect} />
        )}
        <IconButton
          icon="share-outline"
          label="Export as CSV"
          testID="history-export"
          disabled={!complete || total.count === 0}
          onPress={exportCsv}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACE.sm },
  summary: { gap: 0, paddingLeft: SPACE.sm },
  total: { flexGrow: 1, flexBasis: 150 },
});
