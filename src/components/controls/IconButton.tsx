import { memo } from "react";
import { StyleSheet } from "react-native";
import { type ColorName, SIZE } from "@/theme";
import { Icon, type IconName } from "../Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  color = "accent",
  style,
  ...rest
}: Props) {
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...rest}>
      <Icon name={icon} color={rest.disabled ? "secondary" : color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { width: SIZE.touch, height: SIZE.touch, alignItems: "center", justifyContent: "center" },
});
