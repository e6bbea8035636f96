import { useState } from "react";
import { orderedChecks } from "@/rules/checkList";
import { useShopper } from "@/store";

/**
 * The checks' item ids in the chosen order. A shop found by location can arrive in mid-flick, so
 * rows are re-sorted only when the shopper has done something other than change a quantity.
 */
export function useSteadyOrder(): readonly string[] {
  const household = useShopper((state) => state.household);
  const lastAction = useShopper((state) => state.undo);
  const { checks, items, settings } = household;
  const order = settings.checkOrder;
  const sorted = () => orderedChecks(household, order).map((check) => check.itemId);
  const [held, hold] = useState(() => ({ ids: sorted(), order, items, lastAction }));

  const sameRows = held.ids.length === checks.size && held.ids.every((id) => checks.has(id));
  const shopChosen =
    lastAction !== held.lastAction &&
    lastAction?.steps.some(({ edits }) =>
      edits.some(
        (edit) => edit.collection === "checks" && edit.before?.shopId !== edit.after?.shopId
      )
    );
  if (sameRows && !shopChosen && held.order === order && held.items === items) return held.ids;
  const ids = sorted();
  hold({ ids, order, items, lastAction });
  return ids;
}
