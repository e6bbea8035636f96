import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Callout } from "@/components/layout/Callout";
import { Card } from "@/components/layout/Card";
import { Label } from "@/components/Label";
import { MenuRow } from "@/components/controls/MenuRow";
import { ProgressLine } from "@/components/ProgressLine";
import { shareFile } from "@/services/files";
import { actions } from "@/store";
import { SIZE, SPACE } from "@/theme";
import { TabPage } from "../shared/lists/TabPage";
import { InitialiseRow } from "./InitialiseRow";
import { RestoreRow } from "./RestoreRow";
import type { Task } from "./useTask";

interface Props {
  testID: string;
  title: string;
  text: string;
  task: Task;
  onRetry: () => unknown;
  /** Called once Restore or Initialise has replaced the data. */
  onReplaced?: () => void;
  /** Further rows. */
  children?: ReactNode;
}

/** A page for when the app cannot go on. It draws no record, as any of them may be the cause. */
export function WaysOut({ testID, title, text, task, onRetry, onReplaced, children }: Props) {
  const exportRaw = () =>
    task.run("Exporting", "The raw data could not be exported.", async () => {
      const raw = JSON.stringify(await actions.rawData());
      await shareFile("household-stock-raw.json", "application/json", [raw]);
    });

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <TabPage>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Label type="sheetTitle" role="heading" maxScale={1.3}>
            {title}
          </Label>
          <Callout tone="danger" icon="alert-circle-outline" testID={testID} text={text} />
          <Card>
            <MenuRow icon="refresh-outline" label="Try again" onPress={onRetry} />
            {children}
            <MenuRow
              icon="document-text-outline"
              label="Export raw data"
              hint="Keep this before you restore or initialise"
              onPress={exportRaw}
            />
            <RestoreRow task={task} onDone={onReplaced} />
            <InitialiseRow task={task} onDone={onReplaced} />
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
