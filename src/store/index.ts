import AsyncStorage from "@react-native-async-storage/async-storage";
import { useStore } from "zustand";
import { reportCrash } from "@/services/crashReports";
import { newId } from "@/services/ids";
import { imageFiles } from "@/services/imageFiles";
import { localCurrency } from "@/services/locale";
import { deviceLocator } from "@/services/location";
import { writeLock } from "@/services/storage/otherWriters";
import { createShopper } from "./shopper";
import type { ShopperState } from "./state";
import { useStoreSoon } from "./useStoreSoon";

export const { engine, actions } = createShopper({
  keyValues: AsyncStorage,
  lock: writeLock,
  images: imageFiles,
  locator: deviceLocator,
  localCurrency,
  now: () => new Date(),
  newId,
  reportFault: (error) => reportCrash(error, "storage"),
});

export const useShopper = <T>(select: (state: ShopperState) => T): T =>
  useStore(engine.store, select);

/** For what can follow a flick by a frame. */
export const useShopperSoon = <T>(select: (state: ShopperState) => T): T =>
  useStoreSoon(engine.store, select);

export const useToday = () => useShopper((state) => state.today);

export const useCurrency = () => useShopper((state) => state.household.settings.currency);

export const useTermDays = () => useShopper((state) => state.household.settings.termDays);

export const useItem = (id: string | undefined) =>
  useShopper((state) => state.household.items.get(id ?? ""));

export const useShop = (id: string | undefined) =>
  useShopper((state) => state.household.shops.get(id ?? ""));

export const useOpenCheck = (itemId: string) =>
  useShopper((state) => state.household.checks.get(itemId));

/** Newest first. Empty until history has loaded. */
export const usePurchasesOf = (itemId: string | undefined) =>
  useShopper((state) => state.history.index.ofItem(itemId ?? ""));
