import type { Shop } from "../model";
import { FIELD } from "../model/fields";
import { visitEach } from "../progress";
import { hasPlace, saveShop, type ShopDetails } from "../shops";
import { nameKey } from "../text/names";
import { readCoordinate } from "../text/numbers";
import { dotted } from "../text/wording";
import type { Work } from "../work";
import type { CellReader } from "./cells";
import { type ColumnOf, SHOP_LAYOUT } from "./layouts";
import {
  changesTo,
  groupedByName,
  type Holdings,
  type ImportPlan,
  type NamedLine,
  type Outcome,
  planImport,
  rowByRow,
} from "./plan";
import { readEntries } from "./rows";

const NO_PLACES =
  "This file has no lat or lng column, so new shops get no place. You can place them on Shops.";

/** Five decimals are about a metre. */
const PLACE_PRECISION = 1e5;

/** Branches share a name, so a shop is its name and its place. */
function shopKey(shop: ShopDetails): string {
  const place = hasPlace(shop) ? [shop.lat, shop.lng] : [];
  return `${place.map((degrees) => Math.round(degrees * PLACE_PRECISION))}|${nameKey(shop.name)}`;
}

function readShopRow(cells: CellReader<ColumnOf<typeof SHOP_LAYOUT>>) {
  const name = cells.name("name");
  const lat = cells.number("lat", FIELD.lat, readCoordinate);
  const lng = cells.number("lng", FIELD.lng, readCoordinate);
  if (lat === undefined && lng !== undefined) cells.reject("lat", "is required when lng is given");
  if (lng === undefined && lat !== undefined) cells.reject("lng", "is required when lat is given");
  const details: ShopDetails = { name, lat, lng, note: cells.paragraphs("note", FIELD.note) };
  return { key: shopKey(details), name, details, hasPlaceColumns: cells.hasColumn("lat") };
}

type ShopEntry = ReturnType<typeof readShopRow> & NamedLine;

const describeShop = (shop: ShopDetails) =>
  dotted(hasPlace(shop) ? `At ${shop.lat}, ${shop.lng}` : "No place", shop.note);

function outcomeFor({ details, hasPlaceColumns }: ShopEntry, shop: Shop | undefined): Outcome {
  if (!shop) {
    return {
      effect: "added",
      warning: hasPlaceColumns ? undefined : NO_PLACES,
      describe: () => describeShop(details),
      write: (draft) => saveShop(draft, undefined, details),
    };
  }
  const { name } = shop;
  const changes = changesTo<ShopDetails>(shop, { ...details, name });
  return {
    effect: changes ? "updated" : "unchanged",
    describe: () => describeShop({ ...shop, ...changes }),
    write: (draft) => changes && saveShop(draft, shop.id, { name, ...changes }),
  };
}

function* matchShops(entries: readonly ShopEntry[], { household }: Holdings) {
  const listed = new Set(entries.map((entry) => entry.key));
  const exact = new Map<string, Shop>();
  const unlisted: Shop[] = [];
  yield* visitEach([...household.shops.values()], (shop) => {
    const key = shopKey(shop);
    if (listed.has(key)) exact.set(key, shop);
    else unlisted.push(shop);
  });
  const placed = yield* groupedByName(unlisted.filter(hasPlace));
  const awaitingPlace = yield* groupedByName(unlisted.filter((shop) => !hasPlace(shop)));

  return yield* rowByRow(entries, (entry) => {
    const same = exact.get(entry.key);
    if (same) return outcomeFor(entry, same);
    const name = nameKey(entry.name);
    if (hasPlace(entry.details)) return outcomeFor(entry, awaitingPlace.get(name)?.pop());
    const [shop, branch] = placed.get(name) ?? [];
    if (!branch) return outcomeFor(entry, shop);
    return { column: "name", cause: "matches several shops. Add lat and lng" };
  });
}

export const planShopImport = (bytes: Uint8Array, holdings: Holdings): Work<ImportPlan> =>
  planImport(readEntries(bytes, SHOP_LAYOUT, readShopRow), matchShops, holdings);
