import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Button } from "@/components/controls/Button";
import { Choices } from "@/components/controls/Choices";
import { Toggle } from "@/components/controls/Toggle";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { LiveLabel } from "@/components/LiveLabel";
import { totalsOf } from "@/rules/csv/plan";
import { formatDay } from "@/rules/text/days";
import { counted, dotted } from "@/rules/text/wording";
import { SPACE } from "@/theme";
import { Warnings } from "../Warnings";
import type { Importer, PlannedImport } from "./useImport";

interface Props {
  planned: PlannedImport;
  unanswered: boolean;
  keepCounts: boolean;
  onKeepCounts: (keep: boolean) => void;
  onAnswer: Importer["answer"];
  onOtherFile: () => unknown;
}

export function PreviewSummary({ planned, unanswered, keepCounts, ...handlers }: Props) {
  const { file, plan, dateOrder } = planned;
  const { added, updated, unchanged } = totalsOf(plan.rows, keepCounts);
  return (
    <Box style={styles.summary}>
      <Row wrap justify="space-between" style={styles.file}>
        <Label color="secondary">{file.name}</Label>
        <Button kind="link" label="Other file" onPress={handlers.onOtherFile} />
      </Row>
      {plan.question && (
        <Choices
          label={`Which day is ${plan.question.text} in this file?`}
          testID="date-order"
          options={plan.question.answers.map(({ order, day }) => ({
            value: order,
            label: formatDay(day, "d MMMM yyyy"),
          }))}
          value={dateOrder}
          onChange={handlers.onAnswer}
        />
      )}
      {!unanswered && (
        <>
          <LiveLabel type="title">
            {dotted(
              `${added} new`,
              `${updated} updated`,
              unchanged > 0 && `${unchanged} unchanged`,
              `${plan.skipped.length} skipped`
            )}
          </LiveLabel>
          {plan.upshot !== undefined && <Label>{plan.upshot}</Label>}
          {plan.overwrittenCounts > 0 && (
            <Toggle
              label="Keep my counts"
              hint={`Otherwise the file overwrites ${counted(plan.overwrittenCounts, "count")}`}
              value={keepCounts}
              onChange={handlers.onKeepCounts}
            />
          )}
          <Warnings warnings={plan.warnings} />
          {plan.remarks.length > 0 && (
            <Label type="meta" color="secondary">
              {plan.remarks.join(" ")}
            </Label>
          )}
        </>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.sm, marginBottom: SPACE.sm },
  file: { rowGap: 0, marginTop: -SPACE.sm, marginBottom: -SPACE.sm },
});
