import { useMemo, useState } from "react";
import type { Position } from "@/rules/model";
import { metersBetween } from "@/rules/shops";
import type { MapFocus, MapPin } from "./mapProps";

/** A form rounds the coordinates of a dropped pin before it hands them back. */
const ROUNDING_METERS = 2;

interface FocusState {
  /** The places and zoom that the focus was last set for. */
  followed: string;
  focus: MapFocus;
  dropped?: Position;
}

/** What the map should show. It follows the pins, except to where one was just dragged. */
export function useMapFocus(pins: readonly MapPin[], zoom: number) {
  const followed = useMemo(
    () => [zoom, pins.map(({ lat, lng }) => [lat, lng])].join(),
    [pins, zoom]
  );
  const all = { pins, zoom };
  const [state, setState] = useState<FocusState>({ followed, focus: all });
  const { focus, dropped } = state;

  if (followed !== state.followed) {
    const wasDragged = dropped && pins.some((pin) => metersBetween(pin, dropped) < ROUNDING_METERS);
    setState({ followed, focus: wasDragged ? focus : all });
  }

  return {
    focus,
    noteDrop: (position: Position) => setState((current) => ({ ...current, dropped: position })),
    /** Goes through the pins one by one, and then shows them all again. */
    focusNext() {
      const only = focus.pins.length === 1 ? focus.pins[0] : undefined;
      const next = pins[pins.findIndex(({ id }) => id === only?.id) + 1];
      setState({ followed, focus: next ? { pins: [next], zoom } : all });
    },
  };
}
