import { Pressable, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { RADIUS, SIZE, SPACE, themed } from "@/theme";
import { PIN_SIZE, pinPlacement, type PinProps } from "./pinPlacement";

const NAME_WIDTH = 140;

interface Props extends PinProps {
  named: boolean;
  onPress(): void;
}

export function PlainPin({ name, offset, extent, named, onPress }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      testID="map-pin"
      role="button"
      aria-label={`${name} on the map`}
      onPress={onPress}
      style={({ pressed }) => [pinPlacement(offset, extent), pressed && styles.pressed]}
    >
      <Icon name="location" color="accent" size={PIN_SIZE} />
      {named && (
        <View style={styles.nameSlot}>
          <Label type="meta" numberOfLines={1} maxScale={1.5} style={styles.name}>
            {name}
          </Label>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = themed((colors) => ({
  pressed: { opacity: 0.6 },
  nameSlot: {
    position: "absolute",
    top: SIZE.touch,
    left: (SIZE.touch - NAME_WIDTH) / 2,
    width: NAME_WIDTH,
    alignItems: "center",
    pointerEvents: "none",
  },
  name: {
    maxWidth: NAME_WIDTH,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
}));
