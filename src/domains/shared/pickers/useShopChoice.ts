import { useEffect, useMemo, useState } from "react";
import type { Position } from "@/rules/model";
import { nearbyShop, nearestFirst } from "@/rules/shops";
import { actions, useShopper } from "@/store";

/** The shop for a purchase: the one picked, else the one it has, else the nearest if it is nearby. */
export function useShopChoice(currentId?: string, wanted = true) {
  const shops = useShopper((state) => state.household.shops);
  const nearbyMeters = useShopper((state) => state.household.settings.nearbyMeters);
  const [here, setHere] = useState<Position>();
  const [picked, setPicked] = useState<{ id: string | undefined }>();
  useEffect(() => {
    if (wanted) void actions.locate().then(setHere);
  }, [wanted]);

  const ranked = useMemo(() => nearestFirst(shops.values(), here), [shops, here]);
  const shopId = picked ? picked.id : (currentId ?? nearbyShop(ranked, nearbyMeters)?.id);
  return {
    ranked,
    shopId,
    /** False while a blank shop only means that the position has not come yet. */
    decided: picked !== undefined || shopId !== undefined,
    pick: (id: string | undefined) => setPicked({ id }),
  };
}

export type ShopChoice = ReturnType<typeof useShopChoice>;
