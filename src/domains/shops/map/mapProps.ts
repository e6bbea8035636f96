import type { Extent } from "@/domains/shops/map/mercator";
import type { Position } from "@/rules/model";

export interface MapPin extends Position {
  id: string;
  name: string;
}

export interface ShopMapProps {
  pins: readonly MapPin[];
  zoom: number;
  onPressPin?(id: string): void;
  /** Makes the single pin draggable. */
  onMovePin?(position: Position): void;
}

/** The pins to show, and how close to come. */
export type MapFocus = Pick<ShopMapProps, "pins" | "zoom">;

/** What the street map and the plain map both take. */
export interface GroundProps extends Omit<ShopMapProps, "zoom"> {
  /** The map moves whenever this is a new object. */
  focus: MapFocus;
  extent: Extent;
}
