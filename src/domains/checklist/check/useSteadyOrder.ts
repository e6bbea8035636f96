import { orderedChecks } from "@/rules/checks/checkList";
import { useShopperSoon } from "@/store";
import type { ShopperState, Undo } from "@/store/state";

const choosesShop = (action: Undo | undefined) =>
  action?.changes.some(({ edits }) =>
    edits.some((edit) => edit.collection === "checks" && edit.before?.shopId !== edit.after?.shopId)
  );

function keepsOrder(ids: readonly string[], then: ShopperState, now: ShopperState): boolean {
  const { checks, items, settings } = now.household;
  return (
    ids.length === checks.size &&
    ids.every((id) => checks.has(id)) &&
    items === then.household.items &&
    settings.checkOrder === then.household.settings.checkOrder &&
    (now.undo === then.undo || !choosesShop(now.undo))
  );
}

function steadyOrder() {
  let sorted: { ids: readonly string[]; at: ShopperState } | undefined;
  return (state: ShopperState) => {
    if (!sorted || !keepsOrder(sorted.ids, sorted.at, state)) {
      const checks = orderedChecks(state.household, state.household.settings.checkOrder);
      sorted = { ids: checks.map((check) => check.itemId), at: state };
    }
    return sorted.ids;
  };
}

/**
 * The checks' item ids in the chosen order. A shop found by location can arrive in mid-flick, so
 * rows are re-sorted only when the shopper has done something other than change a quantity.
 */
export const useSteadyOrder = (): readonly string[] => useShopperSoon(steadyOrder());
