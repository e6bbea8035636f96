import { useEffect, useMemo, useState } from "react";
import { type Fix, nearbyShop, nearestFirst } from "@/rules/shops";
import { actions, useShopper } from "@/store";

interface ShopSoFar {
  shopId?: string;
  /** The shopper chose it, so a blank means "No shop" and the nearest is not offered. */
  shopChosen?: boolean;
}

/** The shop for a purchase: the one picked, else the one it has, else the nearest if it is nearby. */
export function useShopChoice(current?: ShopSoFar, locating = true) {
  "use memo";
  const shops = useShopper((state) => state.household.shops);
  const nearbyMeters = useShopper((state) => state.household.settings.nearbyMeters);
  const [here, setHere] = useState<Fix>();
  const [picked, setPicked] = useState<{ id: string | undefined }>();
  useEffect(() => {
    if (locating) void actions.locate().then(setHere);
  }, [locating]);

  const ranked = useMemo(() => nearestFirst(shops.values(), here), [shops, here]);
  const chosen = current?.shopChosen === true;
  const offered = current?.shopId ?? (chosen ? undefined : nearbyShop(ranked, nearbyMeters)?.id);
  const shopId = picked ? picked.id : offered;
  return {
    ranked,
    shopId,
    /** False while a blank shop only means that the position has not come yet. */
    decided: picked !== undefined || chosen || shopId !== undefined,
    /** The shopper has tapped a shop or "No shop" here, be it the one on offer. */
    picked: picked !== undefined,
    /** Leaving now would lose a choice. */
    changed: shopId !== offered,
    pick: (id: string | undefined) => setPicked({ id }),
  };
}

export type ShopChoice = ReturnType<typeof useShopChoice>;
