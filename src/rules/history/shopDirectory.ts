import { groupedBy } from "../groups";
import type { Household, Purchase } from "../model";
import { onceEach, onceEachObject } from "../onceEach";
import { nameKey } from "../text/names";

/** How an entry names its shop. An imported one can have the name alone. */
export type ShopMention = Pick<Purchase, "shopId" | "shopName">;

export const NO_SHOP = "";

function buildDirectory(shops: Household["shops"]) {
  const namesakes = groupedBy(shops.values(), (shop) => nameKey(shop.name));

  /** A name alone means the household's shop of that name, if it has just one. */
  const keyOfText = onceEach((name: string) => {
    const [shop, branch] = namesakes.get(nameKey(name)) ?? [];
    return shop && !branch ? shop.id : `named ${nameKey(name)}`;
  });

  /** Tells shops apart by id, which outlives a rename or a deletion. */
  const keyOf = ({ shopId, shopName }: ShopMention): string =>
    shopId ?? (shopName === undefined ? NO_SHOP : keyOfText(shopName));

  return {
    keyOf,
    isDeleted: ({ shopId }: ShopMention): boolean => shopId !== undefined && !shops.has(shopId),

    /** The shop's present name, with its note if that is what tells it from another branch. */
    nameOf(mention: ShopMention): string {
      const shop = shops.get(keyOf(mention));
      if (!shop) return mention.shopName ?? (mention.shopId ? "Deleted shop" : "No shop");
      const hasBranches = namesakes.get(nameKey(shop.name))?.length !== 1;
      return hasBranches && shop.note ? `${shop.name} (${shop.note})` : shop.name;
    },
  };
}

/** Says which shop an entry means, and what that shop is called now. */
export const shopDirectory = onceEachObject(buildDirectory);
