import type { ViewStyle } from "react-native";
import type { Extent, Offset } from "@/domains/shops/map/mercator";
import { SIZE } from "@/theme";

export const PIN_SIZE = 32;

export interface PinProps {
  name: string;
  offset: Offset;
  extent: Extent;
}

/** A full touch target with the pin's tip, at its foot, on the place. */
export const pinPlacement = ({ x, y }: Offset, { width, height }: Extent): ViewStyle => ({
  position: "absolute",
  left: width / 2 + x - SIZE.touch / 2,
  top: height / 2 + y - SIZE.touch,
  width: SIZE.touch,
  height: SIZE.touch,
  alignItems: "center",
  justifyContent: "flex-end",
});
