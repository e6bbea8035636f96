import { deleteItem, type ItemDetails, nameTakenBy, updateItem } from "@/rules/items";
import type { Settings } from "@/rules/model";
import type { Draft } from "@/rules/model/draft";
import { deleteShop, saveShop, type ShopDetails } from "@/rules/shops";
import { type Level, setLevel } from "@/rules/starter/levels";
import { type NewItem, trackItems } from "@/rules/starter/newItems";
import { counted } from "@/rules/text/wording";
import type { ImageFiles } from "@/services/images/imageFiles";
import type { Engine } from "../engine";
import { imagesInUse } from "../imagesInUse";
import { nameOf } from "./nameOf";

/** Items, shops and settings: what the shopper keeps by form. */
export function catalogueActions(engine: Engine, images: ImageFiles) {
  const household = () => engine.store.getState().household;

  /**
   * `chosen` is the old image, a new one as a data URI, or none. Its file is written before the
   * record that names it, and whichever file ends up unused is removed afterwards.
   */
  async function swapImage(
    current: () => string | undefined,
    chosen: string | undefined,
    save: (uri: string | undefined) => Promise<boolean>
  ): Promise<boolean> {
    const uri = chosen === current() ? chosen : chosen && (await images.keep(chosen));
    const old = current();
    const saved = await save(uri);
    if (uri !== old) await removeUnused([old, uri]);
    return saved;
  }

  async function removeUnused(uris: readonly (string | undefined)[]): Promise<void> {
    const stored = await engine.whenSaved();
    // Unreadable data may name any of them.
    if (stored.status !== "ready") return;
    const used = imagesInUse(stored.household);
    const unused = uris.flatMap((uri) => (uri && !used.includes(uri) ? uri : []));
    // A file left behind harms nothing, and the next restore or initialise removes it.
    await images.remove(unused).catch(() => undefined);
  }

  const itemImage = (id?: string) => () => household().items.get(id ?? "")?.imageUri;
  const shopImage = (id?: string) => () => household().shops.get(id ?? "")?.imageUri;
  const background = () => household().settings.backgroundUri;

  /** Saves `fields`, with the image's file if they name one. Otherwise the image is left alone. */
  const withImage = <Fields extends { imageUri?: string }>(
    current: () => string | undefined,
    fields: Fields,
    save: (fields: Fields) => Promise<boolean>
  ) =>
    "imageUri" in fields
      ? swapImage(current, fields.imageUri, (imageUri) => save({ ...fields, imageUri }))
      : save(fields);

  const saveItem = <Fields extends Partial<ItemDetails>>(
    id: string | undefined,
    fields: Fields,
    write: (draft: Draft, fields: Fields) => string,
    change = engine.changeForGood
  ) =>
    withImage(itemImage(id), fields, async (saved) => {
      if (saved.name !== undefined && nameTakenBy(household().items, saved.name, id)) {
        engine.notify({ message: `Another item is called ${saved.name}.`, isError: true });
        return false;
      }
      return change((draft) => write(draft, saved));
    });

  return {
    addItem: (details: ItemDetails, haveNow: number) =>
      saveItem(undefined, details, (draft, saved) => {
        trackItems(draft, [{ details: saved, haveNow }]);
        return `${saved.name} saved`;
      }),

    /** Resolves to the items added, once they are saved. `people` is kept for later guesses. */
    async addItems(wanted: readonly NewItem[], people?: number) {
      let added: ReturnType<typeof trackItems> = [];
      const saved = await engine.changeWithUndo((draft) => {
        added = trackItems(draft, wanted);
        if (people !== undefined) draft.configure({ people });
        return `${counted(added.length, "item")} added`;
      });
      return saved ? added : undefined;
    },

    setLevels: (levels: readonly (readonly [itemId: string, level: Level])[]) =>
      engine.changeWithUndo((draft) => {
        for (const [itemId, level] of levels) setLevel(draft, itemId, level);
        return `Stock set for ${counted(levels.length, "item")}`;
      }),

    /** Takes only what changed, so that a form left open undoes nothing done in another tab. */
    editItem: (id: string, changes: Partial<ItemDetails>) =>
      saveItem(id, changes, (draft, saved) => {
        updateItem(draft, id, saved);
        return `${nameOf(draft, id)} saved`;
      }),

    /** `changes` are the form's other edits. Undo cannot bring back an image that they replace. */
    deactivateItem: (id: string, changes: Partial<ItemDetails> = {}) =>
      saveItem(
        id,
        { ...changes, active: false },
        (draft, saved) => {
          updateItem(draft, id, saved);
          return `Stopped tracking ${nameOf(draft, id)}`;
        },
        "imageUri" in changes ? engine.changeForGood : engine.changeWithUndo
      ),

    deleteItem: (id: string) =>
      swapImage(itemImage(id), undefined, () =>
        engine.changeForGood((draft) => {
          const message = `${nameOf(draft, id)} deleted`;
          deleteItem(draft, id);
          return message;
        })
      ),

    /** For a shop that exists, takes only what changed. A new one needs a name. */
    saveShop: (id: string | undefined, changes: Partial<ShopDetails>) =>
      withImage(shopImage(id), changes, (saved) =>
        engine.changeForGood((draft) => {
          const name = saved.name ?? draft.household.shops.get(id ?? "")?.name;
          if (name !== undefined) saveShop(draft, id, { ...saved, name });
          return `${name} saved`;
        })
      ),

    deleteShop: (id: string) =>
      swapImage(shopImage(id), undefined, () =>
        engine.changeForGood((draft) => {
          const message = `${draft.household.shops.get(id)?.name} deleted`;
          deleteShop(draft, id);
          return message;
        })
      ),

    configure: (settings: Partial<Settings>, message: string) =>
      engine.changeWithUndo((draft) => {
        draft.configure(settings);
        return message;
      }),

    setBackground: (dataUri: string | undefined) =>
      swapImage(background, dataUri, (backgroundUri) =>
        engine.changeForGood((draft) => {
          draft.configure({ backgroundUri });
          return backgroundUri ? "Background set" : "Background cleared";
        })
      ),
  };
}
