import { memo } from "react";
import { type ColorName, RADIUS, SIZE, SPACE, themed } from "@/theme";
import { Icon, type IconName } from "../Icon";
import { Label } from "../Label";
import { useMaxScale } from "./pinned";
import { Touchable, type TouchableProps } from "./Touchable";

type Kind = "primary" | "danger" | "quiet" | "quietDanger" | "link";

const INK: Record<Kind, ColorName> = {
  primary: "onSolid",
  danger: "onSolid",
  quiet: "text",
  quietDanger: "danger",
  link: "accent",
};

interface Props extends Omit<TouchableProps, "children"> {
  label: string;
  kind?: Kind;
  icon?: IconName;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  /** For a bar of fixed height. */
  maxScale?: number;
}

export const Button = memo(function Button({
  label,
  kind = "primary",
  icon,
  grow,
  maxScale,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const limit = useMaxScale();
  return (
    <Touchable style={[styles.base, styles[kind], grow && styles.grow, style]} {...rest}>
      {icon && <Icon name={icon} color={INK[kind]} size={18} />}
      <Label type="strong" color={INK[kind]} center maxScale={maxScale ?? limit}>
        {label}
      </Label>
    </Touchable>
  );
});

const useStyles = themed((colors) => ({
  base: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  quiet: { backgroundColor: colors.fill },
  quietDanger: { backgroundColor: colors.dangerTint },
  link: { paddingHorizontal: SPACE.sm },
}));
