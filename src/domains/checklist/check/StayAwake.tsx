import { useEffect } from "react";
import { useShown } from "@/components/layout/stage";
import { keepScreenAwake } from "@/services/keepAwake";
import { useShopperSoon } from "@/store";
import { countTicked } from "@/store/checkFigures";

/** Keeps the screen on in mid-shop, when some lines are ticked and others are not. */
export function StayAwake() {
  const shopping = useShopperSoon((state) => {
    const ticked = countTicked(state);
    return ticked > 0 && ticked < state.household.checks.size;
  });
  const wanted = useShown() && shopping;
  useEffect(() => (wanted ? keepScreenAwake() : undefined), [wanted]);
  return null;
}
