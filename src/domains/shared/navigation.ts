import { router } from "expo-router";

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
  stock: () => open("/stock"),
  home: () => open("/"),
};
