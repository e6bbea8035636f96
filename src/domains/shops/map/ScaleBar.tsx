import { View } from "react-native";
import { Label } from "@/components/Label";
import { scaleBarOf, type Viewpoint } from "@/domains/shops/map/mercator";
import { SPACE, themed } from "@/theme";

const MAX_WIDTH = 96;

export function ScaleBar({ view }: { view: Viewpoint }) {
  const styles = useStyles();
  const { meters, width } = scaleBarOf(view, MAX_WIDTH);
  return (
    <View style={styles.corner} aria-hidden>
      <Label type="meta" color="secondary" maxScale={1.5}>
        {meters < 1000 ? `${meters} m` : `${meters / 1000} km`}
      </Label>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  corner: { position: "absolute", left: SPACE.md, bottom: SPACE.sm },
  bar: { height: SPACE.xs, borderWidth: 1, borderTopWidth: 0, borderColor: colors.secondary },
}));
