import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { type ColorName, SIZE, useColors } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({ name, color = "secondary", size = SIZE.icon }: Props) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
});
