import { router, useNavigationContainerRef } from "expo-router";
import { useLayoutEffect } from "react";
import type { ImportKind } from "@/rules/csv/layouts";

let navigator: ReturnType<typeof useNavigationContainerRef> | undefined;

/** The root layout calls this, so that `goTo` can open sheets. */
export function useSheetOpener(): void {
  const container = useNavigationContainerRef();
  useLayoutEffect(() => void (navigator = container), [container]);
}

type Params = Record<string, string | undefined>;

/** A screen decodes its params once more than the router encodes them. */
const encoded = (params: Params) =>
  Object.fromEntries(
    Object.entries(params).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, encodeURIComponent(value)] as const]
    )
  );

/** By the route's name: an address waits for a render, and is then matched against every route. */
const open = (sheet: string, params: Params = {}) =>
  navigator?.dispatch({
    type: "NAVIGATE",
    payload: { name: `(sheets)/${sheet}`, params: encoded(params) },
  });

const backTo = (pathname: string, params: Params = {}) =>
  router.dismissTo({ pathname, params: encoded(params) });

/** Domains reach each other's screens only through these routes. */
export const goTo = {
  actionMenu: () => open("action-menu"),
  addToCheck: () => open("add-to-check"),
  checkEditor: (itemId: string) => open("check-editor", { itemId }),
  checkOptions: () => open("check-options"),
  receiptReview: () => open("receipt-review"),
  stockSheet: (itemId: string) => open("stock-sheet", { itemId }),
  countInstead: (itemId: string) => backTo("/stock-sheet", { itemId }),
  countAll: () => open("count-all"),
  away: () => open("away"),
  itemForm: (itemId?: string) => open("item-form", { itemId }),
  shopForm: (shopId?: string) => open("shop-form", { shopId }),
  settingForm: (name: string) => open("setting-form", { name }),
  historyEntry: (id: string) => open("history-entry", { id }),
  historyOf: (itemId: string) => backTo("/history", { itemId }),
  pastShop: () => open("past-shop"),
  /** With no `source`, the entries last handed to `purchasesToPrice`. */
  priceShop: (source?: "check" | "receipt") => open("price-shop", { source }),
  categoryOrder: () => open("category-order"),
  sameAsUsual: () => open("same-as-usual"),
  tidyUp: () => open("tidy-up"),
  tips: () => open("tips"),
  starterList: () => open("starter-list"),
  pasteList: (into: "items" | "check") => open("paste-list", { into }),
  importFile: (kind: ImportKind) => open("import-file", { kind }),
  install: () => open("install"),
  restore: () => open("restore"),
  backHome: () => backTo("/"),
  home: () => router.navigate("/"),
};
