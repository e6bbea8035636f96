import { useMemo, useState } from "react";
import type { Position } from "@/rules/model";
import { SETTING_RANGES } from "@/rules/model/limits";
import { SIZE, SPACE } from "@/theme";
import type { MapFocus } from "./mapProps";
import {
  type Extent,
  type Offset,
  placeAt,
  viewFitting,
  type Viewpoint,
  WHOLE_WORLD,
} from "./mercator";

/** Keeps a pin clear of the buttons at the side, and its head and name inside the map. */
const MARGIN = { x: 1.5 * SIZE.touch + SPACE.sm, y: SIZE.touch };

/** The plain map's view: the one that fits its focus, until the shopper pans or zooms. */
export function usePlainView(focus: MapFocus, { width, height }: Extent) {
  const fitted = useMemo(() => {
    const room = { width: width - 2 * MARGIN.x, height: height - 2 * MARGIN.y };
    return viewFitting(focus.pins, room, focus.zoom);
  }, [focus, width, height]);
  const [moved, setMoved] = useState<{ from: MapFocus; view: Viewpoint }>();
  const viewOf = (last: typeof moved) => (last?.from === focus ? last.view : fitted);
  const move = (change: (view: Viewpoint) => Viewpoint) =>
    setMoved((last) => ({ from: focus, view: change(viewOf(last)) }));

  return {
    view: viewOf(moved),
    origin: fitted.centre,
    panBy: (offset: Offset) => move((view) => ({ ...view, centre: placeAt(view, offset) })),
    zoomBy: (steps: number, around?: Position) =>
      move(({ centre, zoom }) => ({
        centre: around ?? centre,
        zoom: Math.max(WHOLE_WORLD.zoom, Math.min(SETTING_RANGES.zoom.max, zoom + steps)),
      })),
  };
}
