import { FIELD } from "../model/fields";
import type { Day, Household, Shop } from "../model";
import { nameKey } from "../text/names";
import { readCoordinate } from "../text/numbers";
import { visitEach } from "../progress";
import { hasPlace, saveShop, type ShopDetails } from "../shops";
import type { Work } from "../work";
import type { CellReader } from "./cells";
import type { Layout } from "./header";
import { changesTo, groupedByName, type ImportPlan, type Outcome, planImport } from "./plan";
import { type Entry, readEntries } from "./rows";

type ShopColumn = "lat" | "lng" | "note";

interface ShopEntry extends Entry {
  details: ShopDetails;
}

const SHOP_LAYOUT: Layout<ShopColumn> = {
  headings: {
    name: ["shop name", "shop"],
    lat: ["latitude"],
    lng: ["longitude", "lon", "long"],
    note: ["notes"],
  },
  required: ["name", "lat", "lng"],
  numeric: ["lat", "lng"],
};

/** Five decimals are about a metre. */
const PLACE_PRECISION = 1e5;

/** Branches share a name, so a shop is its name and its place. */
function shopKey(shop: ShopDetails): string {
  const place = hasPlace(shop) ? [shop.lat, shop.lng] : [];
  return `${place.map((degrees) => Math.round(degrees * PLACE_PRECISION))}|${nameKey(shop.name)}`;
}

function readShopRow(cells: CellReader<ShopColumn>): Omit<ShopEntry, "line"> {
  const name = cells.name(FIELD.name);
  const lat = cells.number("lat", FIELD.lat, readCoordinate);
  const lng = cells.number("lng", FIELD.lng, readCoordinate);
  if (lat === undefined && lng !== undefined) cells.reject("lat", "is required when lng is given");
  if (lng === undefined && lat !== undefined) cells.reject("lng", "is required when lat is given");
  const details = { name, lat, lng, note: cells.paragraphs("note", FIELD.note) };
  return { key: shopKey(details), details };
}

function outcomeFor({ details }: ShopEntry, shop: Shop | undefined): Outcome {
  if (!shop) return { effect: "added", write: (draft) => saveShop(draft, undefined, details) };
  const { name } = shop;
  const changes = changesTo<ShopDetails>(shop, { ...details, name });
  return {
    effect: changes ? "updated" : "unchanged",
    write: (draft) => changes && saveShop(draft, shop.id, { name, ...changes }),
  };
}

function* matchShops(entries: readonly ShopEntry[], { shops }: Household) {
  const listed = new Set(entries.map((entry) => entry.key));
  const exact = new Map<string, Shop>();
  const unlisted: Shop[] = [];
  yield* visitEach([...shops.values()], (shop) => {
    const key = shopKey(shop);
    if (listed.has(key)) exact.set(key, shop);
    else unlisted.push(shop);
  });
  const placed = yield* groupedByName(unlisted.filter(hasPlace));
  const awaitingPlace = yield* groupedByName(unlisted.filter((shop) => !hasPlace(shop)));

  return (entry: ShopEntry): Outcome => {
    const same = exact.get(entry.key);
    if (same) return outcomeFor(entry, same);
    const name = nameKey(entry.details.name);
    if (hasPlace(entry.details)) return outcomeFor(entry, awaitingPlace.get(name)?.pop());
    const [shop, branch] = placed.get(name) ?? [];
    if (!branch) return outcomeFor(entry, shop);
    return { line: entry.line, column: "name", cause: "matches several shops. Add lat and lng" };
  };
}

export const planShopImport = (
  bytes: Uint8Array,
  household: Household,
  today: Day
): Work<ImportPlan> =>
  planImport(readEntries(bytes, SHOP_LAYOUT, readShopRow), matchShops, household, today);
