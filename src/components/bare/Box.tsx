import type { ComponentType } from "react";
import { View } from "react-native";
import type { BoxProps } from "./props";

/** A view that only lays out. To hold an absolute child, it must say `position: "relative"`. */
export const Box: ComponentType<BoxProps> = View;
