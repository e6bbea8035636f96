import { useEffect, useRef, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import type { Position } from "@/rules/model";
import { roundTo } from "@/rules/text/wording";
import { findMe, type Finding } from "@/services/location";
import { asTyped } from "../shared/forms/formValues";
import { AXES, type ShopValues } from "./shopValues";

/** "Use current location" in a shop's form. A place that the shopper gives meanwhile stops it. */
export function usePlaceSearch(form: UseFormReturn<ShopValues>) {
  const [state, setState] = useState<Finding | "running">();
  const running = useRef<{ placed: Promise<boolean>; stop?: () => void }>(undefined);
  useEffect(() => () => running.current?.stop?.(), []);

  function fillIn(position: Position) {
    for (const axis of AXES)
      form.setValue(axis, asTyped(roundTo(position[axis], 6)), { shouldDirty: true });
    form.clearErrors(AXES);
  }

  function end(found: Finding | undefined): boolean {
    running.current = undefined;
    setState(found);
    if (typeof found === "object") fillIn(found);
    return typeof found === "object";
  }

  function stop() {
    running.current?.stop?.();
    setState(undefined);
  }

  return {
    state,
    stop,
    start() {
      if (running.current) return;
      setState("running");
      let stopSearch;
      const search = new Promise<Finding | undefined>((resolve) => {
        stopSearch = () => resolve(undefined);
        void findMe().then(resolve);
      });
      running.current = { placed: search.then(end), stop: stopSearch };
    },
    placeByHand(position: Position) {
      stop();
      fillIn(position);
    },
    /** Waits for a search that is running. False if it gave no place. */
    finished: async () => running.current?.placed ?? true,
  };
}

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;
