import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Button } from "@/components/controls/Button";
import { ProgressLine } from "@/components/ProgressLine";
import { effectOf, type ImportPlan } from "@/rules/csv/plan";
import { fileActions } from "@/store/files";
import { PageList } from "../../shared/lists/PageList";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useLeave } from "../../shared/sheets/useLeave";
import type { Task } from "../useTask";
import { PreviewRow } from "./PreviewRow";
import { PreviewSummary } from "./PreviewSummary";
import { TrackingOffer } from "./TrackingOffer";
import type { Importer, PlannedImport } from "./useImport";

interface Props extends Importer {
  planned: PlannedImport;
  task: Task;
}

/** Those that most need a look come first. */
const listed = ({ skipped, rows }: ImportPlan, keepCounts: boolean) => [
  ...skipped,
  ...["updated", "added", "unchanged"].flatMap((effect) =>
    rows.filter((row) => effectOf(row, keepCounts) === effect)
  ),
];

export function ImportPreview({ planned, task, pick, answer }: Props) {
  const { kind, plan, dateOrder } = planned;
  const { leave } = useLeave();
  const [keepCounts, setKeepCounts] = useState(false);
  const [saving, setSaving] = useState(false);
  const [offers, setOffers] = useState(0);
  const rows = useMemo(() => listed(plan, keepCounts), [plan, keepCounts]);
  if (offers > 0) return <TrackingOffer count={offers} />;

  async function apply() {
    setSaving(true);
    if (!(await fileActions.applyImport(plan, keepCounts))) return setSaving(false);
    const count = kind === "history" && plan.added > 0 ? await fileActions.countOffersToTrack() : 0;
    if (count > 0) setOffers(count);
    else leave();
  }

  const changes = plan.rows.some((row) => effectOf(row, keepCounts) !== "unchanged");
  const unanswered = plan.question !== undefined && dateOrder === undefined;
  return (
    <SheetScreen
      tall
      title={`Import ${kind}`}
      footer={
        task.progress ? (
          <ProgressLine {...task.progress} />
        ) : (
          <Button
            grow
            label={changes || unanswered ? "Import" : "Done"}
            testID="sheet-save"
            disabled={unanswered || saving}
            onPress={apply}
          />
        )
      }
    >
      <Box testID="import-report" style={styles.report}>
        <PageList
          tabIndex={0}
          data={unanswered ? [] : rows}
          topKey={planned.file}
          ListHeaderComponent={
            <PreviewSummary
              planned={planned}
              unanswered={unanswered}
              keepCounts={keepCounts}
              onKeepCounts={setKeepCounts}
              onAnswer={answer}
              onOtherFile={() => pick(kind)}
            />
          }
          renderItem={({ item }) => <PreviewRow row={item} keepCounts={keepCounts} />}
        />
      </Box>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({ report: { flex: 1 } });
