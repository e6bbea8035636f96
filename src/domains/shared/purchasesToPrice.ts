import { create } from "zustand";
import type { PurchaseKey } from "@/rules/stock/purchases";

/** The entries that History hands to the pricing sheet. They are too many for a route's address. */
export const purchasesToPrice = create<{ keys: readonly PurchaseKey[] }>(() => ({ keys: [] }));
