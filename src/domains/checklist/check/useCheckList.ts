import { useMemo, useState } from "react";
import { checkOrderOf, inGroups } from "@/rules/checks/checkList";
import { inOrderAdded } from "@/rules/checks/checks";
import { shopOfIn } from "@/store/checkFigures";
import type { ShopperState, Undo } from "@/store/state";
import { pitchOf, type Placement, TOOLBAR_HEIGHT } from "../board/layout";
import { useSteadyState } from "../board/useSteadyState";

const choosesShop = (action: Undo | undefined) =>
  action?.changes.some(({ edits }) =>
    edits.some(
      (edit) =>
        edit.collection === "checks" &&
        edit.after?.shopChosen &&
        (!edit.before?.shopChosen || edit.before.shopId !== edit.after.shopId)
    )
  );

/** A tick, a quantity and a shop that the location finds all leave the rows where they are. */
function keepsOrder(then: ShopperState, now: ShopperState): boolean {
  const { checks, items, shops, settings } = now.household;
  const old = then.household;
  return (
    checks.size === old.checks.size &&
    (checks === old.checks || [...checks.keys()].every((id) => old.checks.has(id))) &&
    items === old.items &&
    shops === old.shops &&
    settings.checkOrder === old.settings.checkOrder &&
    settings.categoryOrder === old.settings.categoryOrder &&
    (now.history === then.history || !now.history.index.complete) &&
    (now.undo === then.undo || !choosesShop(now.undo ?? then.undo))
  );
}

export const useSteadyChecks = () => useSteadyState(keepsOrder);

/** The check's rows in the chosen order. With the screen to itself, it can show one shop's alone. */
export function useCheckList(
  { state, refresh }: ReturnType<typeof useSteadyChecks>,
  { expanded, height, metrics }: Placement
) {
  const [shopName, setShopName] = useState<string>();
  const byShop = expanded && height - TOOLBAR_HEIGHT >= pitchOf(metrics);
  const order = checkOrderOf(state.household.settings, expanded ? "alone" : "besideLow");
  const list = useMemo(() => {
    const { household } = state;
    const shopOf = shopOfIn(state);
    const all = inOrderAdded(household.checks);
    const everyShop = byShop ? inGroups(household, all, shopOf, "shop") : [];
    const shops = everyShop.length > 1 ? everyShop : [];
    const shop = shops.find(({ name }) => name === shopName);
    const groups = inGroups(household, shop?.lines ?? all, shopOf, order);
    // Two branches can share a name, and so a chip.
    const [shopId, branch] = new Set(shop?.lines.map(shopOf));
    return {
      count: all.length,
      order,
      ids: groups.flatMap(({ lines }) => lines.map((line) => line.itemId)),
      groups: groups.flatMap(({ name, lines }) => lines.map(() => name)),
      shops: shops.map(({ name, lines }) => ({ name, count: lines.length })),
      shopName: shop?.name,
      shopId: branch === undefined ? shopId : undefined,
      showShop(name: string | undefined) {
        refresh();
        setShopName(name);
      },
    };
  }, [state, refresh, order, byShop, shopName]);
  if (shopName !== list.shopName) setShopName(undefined);
  return list;
}

export type CheckList = ReturnType<typeof useCheckList>;
