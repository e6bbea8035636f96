import { dayOf } from "@/rules/text/days";
import { defaultSettings, emptySnapshot } from "@/rules/model/household";
import type { ImageFiles } from "@/services/images/imageFiles";
import type { Locator } from "@/services/location";
import type { KeyValueStore, WriteLock } from "@/services/storage/keyValue";
import { createRepository } from "@/services/storage/repository";
import type { Room } from "@/services/storage/room";
import { catalogueActions } from "./actions/catalogue";
import { checkActions } from "./actions/checks";
import { historyActions } from "./actions/history";
import { purchaseActions } from "./actions/purchases";
import { stockActions } from "./actions/stock";
import { tipActions } from "./actions/tips";
import { transferActions } from "./actions/transfer";
import { createEngine, type EngineServices } from "./engine";

export interface ShopperServices extends Omit<EngineServices, "repository" | "blank"> {
  keyValues: KeyValueStore;
  lock: WriteLock;
  room?: Room;
  images: ImageFiles;
  locator: Locator;
  localCurrency: () => string;
}

/** The engine, and every action but those that parse a file or write CSV. */
export function createCore(given: ShopperServices) {
  const defaults = () => defaultSettings(dayOf(given.now()), given.localCurrency());
  const blank = () => emptySnapshot(defaults());
  const repository = createRepository(given.keyValues, given.lock, blank, given.room);
  const services = { ...given, repository, blank };
  const engine = createEngine(services);
  const actions = {
    undo: engine.undo,
    notify: engine.notify,
    /** Errors stay until the shopper has dismissed them. */
    dismissToast() {
      const { notice } = engine.store.getState();
      if (notice && !notice.isError) engine.notify(undefined);
    },
    defaultSettings: defaults,
    ...checkActions(engine, given.locator),
    ...stockActions(engine),
    ...tipActions(engine),
    ...purchaseActions(engine),
    ...historyActions(engine),
    ...catalogueActions(engine, given.images),
    ...transferActions(engine, services),
  };
  return { engine, actions };
}
