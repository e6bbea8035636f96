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

/** What the street map and the plain map both take. */
export interface GroundProps extends ShopMapProps {
  /** The map centres here whenever this is a new object. */
  focus: Position;
  extent: Extent;
}
