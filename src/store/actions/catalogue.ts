import { createItem, deleteItem, type ItemDetails, updateItem } from "@/rules/items";
import type { Settings } from "@/rules/model";
import { findByName } from "@/rules/names";
import { deleteShop, saveShop, type ShopDetails } from "@/rules/shops";
import type { ImageFiles } from "@/services/imageFiles";
import type { Engine } from "../engine";
import { withLedgers } from "../withLedgers";
import { nameOf } from "./nameOf";

/** Items, shops and settings: what the shopper keeps by form. */
export function catalogueActions(engine: Engine, images: ImageFiles) {
  const household = () => engine.store.getState().household;

  /**
   * `chosen` is the old image, a new one as a data URI, or none. Its file is written before the
   * record that names it, and whichever file ends up unused is removed afterwards.
   */
  async function swapImage(
    old: string | undefined,
    chosen: string | undefined,
    save: (uri: string | undefined) => Promise<boolean>
  ): Promise<boolean> {
    if (chosen === old) return save(old);
    const uri = chosen && (await images.keep(chosen));
    const saved = await save(uri);
    const unused = saved ? old : uri;
    // A file left behind harms nothing, and the next restore or initialise removes it.
    if (unused) await images.remove([unused]).catch(() => undefined);
    return saved;
  }

  return {
    addItem: (details: ItemDetails, haveNow: number) =>
      swapImage(undefined, details.imageUri, (imageUri) =>
        engine.settle((draft) => {
          if (!findByName(draft.household.items.values(), details.name)) {
            createItem(draft, { ...details, imageUri }, haveNow);
          }
          return `${details.name} saved`;
        })
      ),

    editItem: (id: string, details: ItemDetails) =>
      swapImage(household().items.get(id)?.imageUri, details.imageUri, (imageUri) =>
        engine.settle((draft) => {
          updateItem(draft, id, { ...details, imageUri });
          return `${details.name} saved`;
        })
      ),

    deactivateItem: (id: string) =>
      engine.act((draft) => {
        updateItem(draft, id, { active: false });
        return `${nameOf(draft, id)} is inactive`;
      }),

    deleteItem: (id: string) =>
      swapImage(household().items.get(id)?.imageUri, undefined, () =>
        withLedgers(
          engine,
          (itemId) => itemId === id,
          (past) =>
            engine.settle((draft) => {
              const message = `${nameOf(draft, id)} deleted`;
              deleteItem(draft, id, past);
              return message;
            })
        )
      ),

    saveShop: (id: string | undefined, details: ShopDetails) =>
      swapImage(household().shops.get(id ?? "")?.imageUri, details.imageUri, (imageUri) =>
        engine.settle((draft) => {
          saveShop(draft, id, { ...details, imageUri });
          return `${details.name} saved`;
        })
      ),

    deleteShop: (id: string) =>
      swapImage(household().shops.get(id)?.imageUri, undefined, () =>
        engine.settle((draft) => {
          const message = `${draft.household.shops.get(id)?.name} deleted`;
          deleteShop(draft, id);
          return message;
        })
      ),

    configure: (settings: Partial<Settings>, message: string) =>
      engine.act((draft) => {
        draft.configure(settings);
        return message;
      }),

    setBackground: (dataUri: string | undefined) =>
      swapImage(household().settings.backgroundUri, dataUri, (backgroundUri) =>
        engine.settle((draft) => {
          draft.configure({ backgroundUri });
          return backgroundUri ? "Background set" : "Background cleared";
        })
      ),
  };
}
