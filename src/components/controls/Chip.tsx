import { SIZE, SPACE, themed } from "@/theme";
import { Icon, type IconName } from "../Icon";
import { Label } from "../Label";
import { useMaxScale } from "./pinned";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Omit<TouchableProps, "children"> {
  label: string;
  /** Given, true or false, when the chip is one of a set to choose from. */
  chosen?: boolean;
  /** The look of a chosen chip, on one that is only a button. */
  accent?: boolean;
  icon?: IconName;
}

export function Chip({ label, chosen, accent = chosen, icon, ...rest }: Props) {
  const styles = useStyles();
  const maxScale = useMaxScale();
  const ink = accent ? "accent" : "secondary";
  return (
    <Touchable
      role={chosen === undefined ? "button" : "radio"}
      aria-checked={chosen}
      style={[styles.chip, accent && styles.accent]}
      {...rest}
    >
      <Label type="strong" color={ink} center maxScale={maxScale}>
        {label}
      </Label>
      {icon && <Icon name={icon} color={ink} size={16} />}
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  chip: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: 13,
    borderRadius: SIZE.touch / 2,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  accent: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
