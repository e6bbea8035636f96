import { Pressable } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { RADIUS, SIZE, SPACE, themed } from "@/theme";

interface Props {
  icon: IconName;
  label: string;
  /** Its place in the column at the map's right edge, from 0. */
  row: number;
  onPress: () => void;
}

export function MapButton({ icon, label, row, onPress }: Props) {
  const styles = useStyles();
  const top = SPACE.sm + row * (SIZE.touch + SPACE.sm);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, { top }, pressed && styles.pressed]}
    >
      <Icon name={icon} />
    </Pressable>
  );
}

const useStyles = themed((colors) => ({
  button: {
    position: "absolute",
    right: SPACE.sm,
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.line },
}));
