import { router, useNavigationContainerRef } from "expo-router";
import { useLayoutEffect } from "react";
import type { ImportKind } from "@/rules/csv/layouts";

let navigator: ReturnType<typeof useNavigationContainerRef> | undefined;

/** The root layout calls this, so that `goTo` can open sheets. */
export function useSheetOpener(): void {
  const container = useNavigationContainerRef();
  useLayoutEffect(() => void (navigator = container), [container]);
}

/** By the route's name: an address waits for a render, and is then matched against every route. */
function open(sheet: string, given: Record<string, string | undefined> = {}) {
  // A screen decodes its params, as it would an address's.
  const params = Object.entries(given).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, encodeURIComponent(value)] as const]
  );
  const payload = { name: `(sheets)/${sheet}`, params: Object.fromEntries(params) };
  navigator?.dispatch({ type: "NAVIGATE", payload });
}

/** Domains reach each other's screens only through these routes. */
export const goTo = {
  actionMenu: () => open("action-menu"),
  addToCheck: () => open("add-to-check"),
  checkEditor: (itemId: string) => open("check-editor", { itemId }),
  checkOptions: () => open("check-options"),
  receiptReview: () => open("receipt-review"),
  stockSheet: (itemId: string) => open("stock-sheet", { itemId }),
  countInstead: (itemId: string) =>
    router.dismissTo({ pathname: "/stock-sheet", params: { itemId } }),
  countAll: () => open("count-all"),
  away: () => open("away"),
  itemForm: (itemId?: string) => open("item-form", { itemId }),
  shopForm: (shopId?: string) => open("shop-form", { shopId }),
  settingForm: (name: string) => open("setting-form", { name }),
  historyEntry: (id: string) => open("history-entry", { id }),
  historyOf: (itemId: string) => router.dismissTo({ pathname: "/history", params: { itemId } }),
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
  backHome: () => router.dismissTo("/"),
  home: () => router.navigate("/"),
};
