import { type ColorName, RADIUS, SPACE, themed, useStacked } from "@/theme";
import { Box } from "../bare/Box";
import { Label } from "../Label";

interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

/** A pale strip of figures side by side, or one to a line when text is large. */
export function FigureStrip({ figures }: { figures: readonly Figure[] }) {
  const styles = useStyles();
  const stacked = useStacked();
  return (
    <Box style={[styles.strip, !stacked && styles.across]}>
      {figures.map(({ label, value, color }, at) => (
        <Box key={label} style={stacked ? styles.line : [styles.cell, at > 0 && styles.divided]}>
          <Label type="title" color={color} center>
            {value || " "}
          </Label>
          <Label type="meta" color="secondary" center style={!stacked && styles.name}>
            {label}
          </Label>
        </Box>
      ))}
    </Box>
  );
}

const useStyles = themed((colors) => ({
  strip: { paddingVertical: SPACE.sm, borderRadius: RADIUS.tile, backgroundColor: colors.page },
  across: { flexDirection: "row" },
  cell: { flex: 1, justifyContent: "flex-end" },
  // The longest name just fills its third of a small phone.
  name: { marginHorizontal: -SPACE.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.line },
  line: {
    flexDirection: "row-reverse",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
}));
