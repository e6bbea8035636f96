import { useMemo, useState } from "react";
import { centralPlace } from "@/domains/shops/map/mercator";
import type { Position } from "@/rules/model";
import { metersBetween } from "@/rules/shops";
import type { MapPin } from "./mapProps";

/** A form rounds the coordinates of a dropped pin before it hands them back. */
const ROUNDING_METERS = 2;

interface FocusState {
  followed?: MapPin;
  focus?: MapPin;
  dropped?: Position;
}

/** Where the map should centre. It follows the pins, except to where one was just dragged. */
export function useMapFocus(pins: readonly MapPin[]) {
  const central = useMemo(() => centralPlace(pins), [pins]);
  const [state, setState] = useState<FocusState>({ followed: central, focus: central });
  const { followed, focus, dropped } = state;

  if (central?.lat !== followed?.lat || central?.lng !== followed?.lng) {
    const wasDragged = central && dropped && metersBetween(central, dropped) < ROUNDING_METERS;
    setState({ followed: central, focus: wasDragged ? focus : central });
  }

  return {
    focus,
    noteDrop: (position: Position) => setState((current) => ({ ...current, dropped: position })),
    focusNext() {
      const next = pins[(pins.findIndex(({ id }) => id === focus?.id) + 1) % pins.length];
      setState({ followed, focus: next && { ...next } });
    },
  };
}
