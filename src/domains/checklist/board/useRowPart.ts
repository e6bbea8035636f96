import { useShopper, useShopperSoon } from "@/store";
import type { ShopperState } from "@/store/state";

/**
 * For the one small part of a row that shows what a gesture did. It renders at once, and the rest
 * of the row follows. `select` gives nothing for a row that has yet to land, or has just left.
 */
export function useRowPart<T>(
  select: (state: ShopperState) => T | undefined,
  beforeLanding: (state: ShopperState) => T
) {
  return {
    value: useShopper((state) => select(state) ?? beforeLanding(state)),
    landed: useShopperSoon((state) => select(state) !== undefined),
  };
}
