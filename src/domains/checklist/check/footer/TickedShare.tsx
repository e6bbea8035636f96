import { View } from "react-native";
import { useShopperSoon } from "@/store";
import { countTicked } from "@/store/checkFigures";
import { themed } from "@/theme";

/** A line along the top of the footer that fills as the trolley does. */
export function TickedShare({ ids }: { ids: readonly string[] }) {
  const styles = useStyles();
  const household = useShopperSoon((state) => state.household);
  const ticked = countTicked({ household }, ids);
  if (ticked === 0 || ticked === household.checks.size) return null;
  return (
    <View style={styles.track}>
      <View style={[styles.done, { width: `${(100 * ticked) / ids.length}%` }]} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: { position: "absolute", top: -2, left: 0, right: 0, backgroundColor: colors.line },
  done: { height: 3, backgroundColor: colors.good },
}));
