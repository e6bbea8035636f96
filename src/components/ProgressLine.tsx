import { RADIUS, SPACE, themed } from "@/theme";
import { Box } from "./bare/Box";
import { Label } from "./Label";

export function ProgressLine({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.box}
    >
      <Label color="secondary">{label}</Label>
      <Box style={styles.track}>
        <Box style={[styles.done, { width: `${percent}%` }]} />
      </Box>
    </Box>
  );
}

const useStyles = themed((colors) => ({
  box: { flexGrow: 1, gap: SPACE.xs },
  track: { height: 6, borderRadius: RADIUS.round, backgroundColor: colors.line },
  done: { height: 6, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
