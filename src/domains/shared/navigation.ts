import { router } from "expo-router";
import type { ImportKind } from "@/rules/csv/layouts";

const open = (pathname: string, params: Record<string, string | undefined> = {}) =>
  router.navigate({ pathname, params });

/** Domains reach each other's screens only through these routes. */
export const goTo = {
  actionMenu: () => open("/action-menu"),
  addToCheck: () => open("/add-to-check"),
  checkEditor: (itemId: string) => open("/check-editor", { itemId }),
  checkOptions: () => open("/check-options"),
  receiptReview: () => open("/receipt-review"),
  stockSheet: (itemId: string) => open("/stock-sheet", { itemId }),
  countInstead: (itemId: string) =>
    router.dismissTo({ pathname: "/stock-sheet", params: { itemId } }),
  countAll: () => open("/count-all"),
  away: () => open("/away"),
  itemForm: (itemId?: string) => open("/item-form", { itemId }),
  shopForm: (shopId?: string) => open("/shop-form", { shopId }),
  settingForm: (name: string) => open("/setting-form", { name }),
  historyEntry: (id: string) => open("/history-entry", { id }),
  historyOf: (itemId: string) => router.dismissTo({ pathname: "/history", params: { itemId } }),
  pastShop: () => open("/past-shop"),
  /** With no `source`, the entries last handed to `purchasesToPrice`. */
  priceShop: (source?: "check" | "receipt") => open("/price-shop", { source }),
  categoryOrder: () => open("/category-order"),
  sameAsUsual: () => open("/same-as-usual"),
  tidyUp: () => open("/tidy-up"),
  tips: () => open("/tips"),
  starterList: () => open("/starter-list"),
  pasteList: (into: "items" | "check") => open("/paste-list", { into }),
  importFile: (kind: ImportKind) => open("/import-file", { kind }),
  install: () => open("/install"),
  restore: () => open("/restore"),
  backHome: () => router.dismissTo("/"),
  home: () => open("/"),
};
