import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Callout } from "@/components/layout/Callout";
import { Card } from "@/components/layout/Card";
import { Label } from "@/components/Label";
import { MenuRow } from "@/components/controls/MenuRow";
import { ProgressLine } from "@/components/ProgressLine";
import { shareFile } from "@/services/files";
import { actions, engine, useShopper } from "@/store";
import { SIZE, SPACE } from "@/theme";
import { TabPage } from "../shared/lists/TabPage";
import { InitialiseRow } from "./InitialiseRow";
import { RestoreRow } from "./RestoreRow";
import { useTask } from "./useTask";

/** Shown in place of the tabs when the stored data cannot be read. */
export function RecoveryScreen() {
  const fault = useShopper((state) => state.fault);
  const task = useTask();
  const exportRaw = () =>
    task.run("Exporting", "The raw data could not be exported.", async () => {
      const raw = JSON.stringify(await actions.rawData());
      await shareFile("household-stock-raw.json", "application/json", [raw]);
    });

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <TabPage>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Label type="sheetTitle" role="heading">
            Your data cannot be read
          </Label>
          <Callout
            tone="danger"
            icon="alert-circle-outline"
            testID="unreadable"
            text={`${fault} Nothing has been changed or deleted.`}
          />
          <Card>
            <MenuRow icon="refresh-outline" label="Try again" onPress={engine.open} />
            <MenuRow
              icon="document-text-outline"
              label="Export raw data"
              hint="Keep this before you restore or initialise"
              onPress={exportRaw}
            />
            <RestoreRow task={task} />
            <InitialiseRow task={task} />
          </Card>
          {task.progress && <ProgressLine {...task.progress} />}
        </ScrollView>
      </TabPage>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: "100%", maxWidth: SIZE.column, alignSelf: "center" },
  content: { padding: SPACE.md, paddingBottom: 96, gap: SPACE.md },
});
