import { Box } from "@/components/bare/Box";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { Pill } from "@/components/Pill";
import { effectOf, type PlannedRow, type Skipped } from "@/rules/csv/plan";
import { SPACE, themed } from "@/theme";

const PILLS = {
  added: { label: "New", tone: "good" },
  updated: { label: "Updated", tone: "accent" },
  unchanged: { label: "Unchanged" },
  skipped: { label: "Skipped", tone: "danger" },
} as const;

interface Props {
  row: PlannedRow | Skipped;
  keepCounts: boolean;
}

export function PreviewRow({ row, keepCounts }: Props) {
  const styles = useStyles();
  const isSkipped = "cause" in row;
  const detail = isSkipped
    ? `Line ${row.line}${row.column ? `, ${row.column}` : ""}: ${row.cause}`
    : row.describe(keepCounts);
  return (
    <Box accessible testID="import-row" style={styles.row}>
      <Row wrap justify="space-between" style={styles.head}>
        <Label type="strong">{row.name || "No name"}</Label>
        <Pill {...PILLS[isSkipped ? "skipped" : effectOf(row, keepCounts)]} />
      </Row>
      {detail !== "" && (
        <Label type="meta" color={isSkipped ? "danger" : "secondary"}>
          {detail}
        </Label>
      )}
    </Box>
  );
}

const useStyles = themed((colors) => ({
  row: {
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    overflow: "hidden",
  },
  head: { rowGap: 0 },
}));
