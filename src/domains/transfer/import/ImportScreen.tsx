import { useLocalSearchParams } from "expo-router";
import { Box } from "@/components/bare/Box";
import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { ProgressLine } from "@/components/ProgressLine";
import { LAYOUTS } from "@/rules/csv/layouts";
import { sampleFile } from "@/rules/csv/samples";
import { shareFile } from "@/services/files";
import { useToday } from "@/store";
import { RADIUS, SPACE, themed } from "@/theme";
import { attempt } from "../../shared/attempt";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useTask } from "../useTask";
import { GUIDES } from "./guides";
import { ImportPreview } from "./ImportPreview";
import { useImport } from "./useImport";

export function ImportScreen() {
  const styles = useStyles();
  const today = useToday();
  const asked = useLocalSearchParams<{ kind?: string }>().kind;
  const kind = LAYOUTS.find((layout) => layout.kind === asked)?.kind ?? "items";
  const task = useTask();
  const { planned, ...importer } = useImport(task);
  if (planned) return <ImportPreview planned={planned} task={task} {...importer} />;

  const saveSample = () =>
    attempt("The sample file could not be saved.", () =>
      shareFile(`${kind}-sample.csv`, "text/csv", [sampleFile(kind, today)])
    );
  const { lead, columns } = GUIDES[kind];
  return (
    <SheetScreen
      title={`Import ${kind}`}
      footer={
        task.progress ? (
          <ProgressLine {...task.progress} />
        ) : (
          <Button
            grow
            label="Choose a file"
            testID="import-choose"
            onPress={() => importer.pick(kind)}
          />
        )
      }
    >
      <Label>Save your spreadsheet as “CSV UTF-8”, with a row of these headings on top.</Label>
      <Box style={styles.columns}>
        {columns.map(([heading, holds]) => (
          <Box key={heading} accessible>
            <Label type="strong">{heading}</Label>
            <Label type="meta" color="secondary">
              {holds}
            </Label>
          </Box>
        ))}
      </Box>
      <Label color="secondary">{lead} You see a preview first.</Label>
      <Button
        kind="quiet"
        icon="download-outline"
        label="Save a sample file"
        testID="import-sample"
        onPress={saveSample}
      />
    </SheetScreen>
  );
}

const useStyles = themed((colors) => ({
  columns: { gap: SPACE.sm, padding: 12, borderRadius: RADIUS.tile, backgroundColor: colors.page },
}));
