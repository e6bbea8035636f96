import { guessShop } from "@/rules/checks/checks";
import type { PurchaseCheck } from "@/rules/model";
import type { Draft } from "@/rules/model/draft";
import { type Fix, hasPlace, isTooVague, nearbyShop, nearestFirst } from "@/rules/shops";
import type { Locator } from "@/services/location";
import { nextPaint } from "@/services/platform/nextPaint";
import type { Engine } from "../engine";

/** Nobody gets from one shop's aisle to another's in less. */
const FRESH_MS = 120_000;

function shopIdAt(draft: Draft, here: Fix): string | undefined {
  const { shops, settings } = draft.household;
  return nearbyShop(nearestFirst(shops.values(), here), settings.nearbyMeters)?.id;
}

/** Gives lines the shop that the phone is in. */
export function shopFinder(engine: Engine, locator: Locator) {
  let latest: { here: Fix; at: number } | undefined;

  /** Never asks for the position when it could not be used. */
  async function locate() {
    const anyPlace = [...engine.store.getState().household.shops.values()].some(hasPlace);
    return anyPlace ? locator.locate() : undefined;
  }

  return {
    locate,

    /** Where the phone was a moment ago. The last tick is often confirmed before its own fix. */
    recentShopId(draft: Draft): string | undefined {
      const fresh = latest && Math.abs(Date.parse(draft.moment.now) - latest.at) < FRESH_MS;
      return latest && fresh ? shopIdAt(draft, latest.here) : undefined;
    },

    /** `otherwise` is the shop to keep when the fix shows none nearby. */
    async fillNearestShop(checks: readonly PurchaseCheck[], otherwise?: string): Promise<void> {
      if (checks.every((check) => check.shopChosen)) return;
      // Even asking waits until the row has been painted.
      await nextPaint();
      const here = await locate();
      if (!here) return;
      await engine.changeUnannounced((draft) => {
        if (isTooVague(here, draft.household.settings.nearbyMeters)) return;
        latest = { here, at: Date.parse(draft.moment.now) };
        const shopId = shopIdAt(draft, here) ?? draft.household.shops.get(otherwise ?? "")?.id;
        for (const { id, itemId } of checks) {
          if (draft.household.checks.get(itemId)?.id === id) guessShop(draft, itemId, shopId);
        }
      });
    },
  };
}
