import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Label } from "@/components/Label";
import { oneDecimal } from "@/rules/text/wording";
import { SPACE, useStacked } from "@/theme";

interface Props {
  day: string;
  text: string;
  before?: number;
  after?: number;
  latest?: boolean;
}

export function TimelineRow({ day, text, before, after, latest }: Props) {
  const stacked = useStacked();
  const look = latest ? ({ type: "strong" } as const) : ({ color: "secondary" } as const);
  const figures = [
    ...new Set([before, after].flatMap((value) => (value === undefined ? [] : oneDecimal(value)))),
  ];
  const words = (
    <Label color="secondary" style={stacked ? styles.beneath : styles.between}>
      {text}
    </Label>
  );
  return (
    <Box
      accessible
      role="listitem"
      testID="timeline-row"
      aria-label={[day, figures.join(" to "), text].filter(Boolean).join(", ")}
      style={[styles.row, stacked && styles.wrapped]}
    >
      <Label {...look} style={styles.day}>
        {day}
      </Label>
      {!stacked && words}
      <Label {...look}>{figures.join(" → ")}</Label>
      {stacked && words}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", columnGap: SPACE.sm },
  wrapped: { flexWrap: "wrap", paddingVertical: SPACE.xs },
  day: { minWidth: 52 },
  between: { flex: 1 },
  beneath: { width: "100%" },
});
