import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { Toggle } from "@/components/controls/Toggle";
import type { ImportPlan } from "@/rules/csv/plan";
import { counted, dotted } from "@/rules/text/wording";
import { actions } from "@/store";
import { SPACE } from "@/theme";
import { PageList } from "../shared/lists/PageList";
import { SheetScreen } from "../shared/sheets/SheetScreen";
import { useLeave } from "../shared/sheets/useLeave";

export interface PlannedImport {
  title: string;
  fileName: string;
  plan: ImportPlan;
}

export function ImportPreview({ title, fileName, plan }: PlannedImport) {
  const { leaveOnceSaved } = useLeave();
  const [keepCounts, setKeepCounts] = useState(false);
  const { added, updated, unchanged, overwrittenCounts, skipped } = plan;
  return (
    <SheetScreen
      tall
      title={title}
      footer={
        <Button
          grow
          label="Import"
          testID="sheet-save"
          onPress={() => leaveOnceSaved(actions.applyImport(plan, keepCounts))}
        />
      }
    >
      <View testID="import-report" style={{ flex: 1 }}>
        <PageList
          tabIndex={0}
          data={skipped}
          ListHeaderComponent={
            <View style={{ gap: SPACE.sm, marginBottom: SPACE.sm }}>
              <Label color="secondary">{fileName}</Label>
              <Label type="title">
                {dotted(
                  `${added} new`,
                  `${updated} updated`,
                  unchanged > 0 && `${unchanged} unchanged`,
                  `${skipped.length} skipped`
                )}
              </Label>
              {overwrittenCounts > 0 && (
                <Toggle
                  label="Keep my counts"
                  hint={`Otherwise the file overwrites ${counted(overwrittenCounts, "count")}`}
                  value={keepCounts}
                  onChange={setKeepCounts}
                />
              )}
            </View>
          }
          renderItem={({ item: { line, column, cause } }) => (
            <Label color="danger" style={{ paddingVertical: SPACE.xs }}>
              Line {line}
              {column && `, ${column}`}: {cause}
            </Label>
          )}
        />
      </View>
    </SheetScreen>
  );
}
