import { View } from "react-native";
import { RADIUS, SPACE, themed } from "@/theme";
import { Label } from "./Label";

export function ProgressLine({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.box}
    >
      <Label color="secondary">{label}</Label>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  box: { flexGrow: 1, gap: SPACE.xs },
  track: { height: 6, borderRadius: RADIUS.round, backgroundColor: colors.line },
  done: { height: 6, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
