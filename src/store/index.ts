import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext, useContext, useMemo } from "react";
import { useStore } from "zustand";
import type { Rule } from "@/rules/model/draft";
import { LEDGERS } from "@/rules/model/ledgers";
import type { Journal } from "@/rules/stock/journal/replay";
import { showMoneyAsIn } from "@/rules/text/money";
import { reportCrash } from "@/services/crashReports";
import { newId } from "@/services/ids";
import { imageFiles } from "@/services/images/imageFiles";
import { localCurrency, localeTag } from "@/services/locale";
import { deviceLocator } from "@/services/location";
import { writeLock } from "@/services/storage/otherWriters";
import { createCore } from "./core";
import { rememberLast } from "./selectors";
import type { ShopperState } from "./state";
import { useStoreSoon } from "./useStoreSoon";

showMoneyAsIn(localeTag());

export const { engine, actions } = createCore({
  keyValues: AsyncStorage,
  lock: writeLock,
  images: imageFiles,
  locator: deviceLocator,
  localCurrency,
  now: () => new Date(),
  newId,
  reportFault: (error) => reportCrash(error, "storage"),
});

/** What the hooks read. Under a `PausableStore` it is a copy. */
export const StoreContext = createContext(engine.store);

export const useShopper = <T>(select: (state: ShopperState) => T): T =>
  useStore(useContext(StoreContext), select);

/** For what can follow a flick by a frame. */
export const useShopperSoon = <T>(select: (state: ShopperState) => T): T =>
  useStoreSoon(useContext(StoreContext), select);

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

/** Oldest first. Empty until the journals have loaded. */
export function useJournal(itemId: string): Journal {
  const events = useShopper((state) => state.ledgers.events.ofItem(itemId));
  return useMemo(() => events.slice().reverse(), [events]);
}

const ledgersLoaded = ({ ledgers }: ShopperState) =>
  LEDGERS.filter((name) => ledgers[name].complete).length;

/** What a rule would return if it ran now. It runs again when the data or the function changes. */
export function usePreview<T>(rule: Rule<T>): T | undefined {
  const preview = useMemo(
    () => rememberLast((..._sources: unknown[]) => engine.preview(rule)?.result),
    [rule]
  );
  return useShopper((state) => preview(state.household, state.clockDay, ledgersLoaded(state)));
}
