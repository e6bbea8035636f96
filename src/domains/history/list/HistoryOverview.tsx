import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Button } from "@/components/controls/Button";
import { useCardStyles } from "@/components/layout/Card";
import { IconButton } from "@/components/controls/IconButton";
import { SearchField } from "@/components/controls/SearchField";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import type { HistoryFilter } from "@/rules/history/filter";
import { counted } from "@/rules/text/wording";
import { shareFile } from "@/services/files";
import { useToday } from "@/store";
import { fileActions } from "@/store/files";
import { SPACE } from "@/theme";
import { attempt } from "../../shared/attempt";
import { narrowFilter, useHistoryFilter } from "../filter";
import { FilterChips } from "../filters/FilterChips";
import { ItemPrices } from "../prices/ItemPrices";
import { TallyLabel } from "../TallyLabel";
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
  const today = useToday();
  // The list's filter may lag behind the keyboard, and the field must not.
  const typed = useHistoryFilter(({ text = "" }) => text);
  const { total, complete } = view;

  const exportCsv = () =>
    attempt("The history could not be exported.", async () => {
      const chunks = await fileActions.exportHistory(view.days.flatMap((day) => day.entries));
      await shareFile(`purchases-${today}.csv`, "text/csv", chunks);
      // So that the button ignores the second half of a double tap.
      return true;
    });

  return (
    <Box style={styles.overview}>
      <SearchField
        label="Search history"
        value={typed}
        onChangeText={(text) => narrowFilter({ text })}
      />
      <FilterChips />
      {filter.itemId !== undefined && complete && total.count > 0 && (
        <ItemPrices itemId={filter.itemId} days={view.days} />
      )}
      <Row wrap justify="flex-end" style={[ground, styles.summary]}>
        <Box testID="history-summary" style={styles.total}>
          {complete ? (
            <TallyLabel tally={total} lead={counted(total.count, "entry", "entries")} />
          ) : (
            <Label type="strong">Adding up…</Label>
          )}
        </Box>
        <Row style={styles.buttons}>
          {onSelect && (
            <Button
              kind="link"
              label="Select"
              disabled={view.days.length === 0}
              onPress={onSelect}
            />
          )}
          <IconButton
            icon="share-outline"
            label="Export as CSV"
            testID="history-export"
            disabled={!complete || total.count === 0}
            onPress={exportCsv}
          />
        </Row>
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACE.sm },
  summary: { gap: 0, paddingLeft: SPACE.sm },
  total: { flexGrow: 1, flexShrink: 1 },
  buttons: { gap: 0 },
});
