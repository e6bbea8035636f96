import { takeShopOffChecks } from "./checks/checks";
import type { Draft } from "./model/draft";
import type { Position, Shop } from "./model";
import { compareNames } from "./text/names";

export type ShopDetails = Omit<Shop, "id" | "createdAt">;

/** Where the phone says that it is. */
export interface Fix extends Position {
  /** How many metres off it may be, when the phone says. */
  accuracy?: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

export const hasPlace = <T extends Partial<Position>>(shop: T): shop is T & Position =>
  shop.lat !== undefined && shop.lng !== undefined;

/** Great-circle distance, by the haversine formula. */
export function metersBetween(a: Position, b: Position): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

interface RankedShop extends Pick<Fix, "accuracy"> {
  shop: Shop;
  /** Infinite when the shop's place or the phone's is unknown. */
  meters: number;
}

export function nearestFirst(shops: Iterable<Shop>, here: Fix | undefined): RankedShop[] {
  return [...shops]
    .map((shop) => ({
      shop,
      meters: here && hasPlace(shop) ? metersBetween(here, shop) : Infinity,
      accuracy: here?.accuracy,
    }))
    .sort((a, b) => a.meters - b.meters || compareNames(a.shop.name, b.shop.name));
}

/** Such a fix cannot say that a shop is nearby, nor that it is not. */
export const isTooVague = (
  { accuracy = 0 }: Pick<Fix, "accuracy">,
  nearbyMeters: number
): boolean => accuracy > nearbyMeters;

export function nearbyShop(ranked: readonly RankedShop[], nearbyMeters: number): Shop | undefined {
  const nearest = ranked[0];
  const isNearby = nearest && nearest.meters <= nearbyMeters && !isTooVague(nearest, nearbyMeters);
  return isNearby ? nearest.shop : undefined;
}

/** Updates the shop with this id, or creates one when there is no id. */
export function saveShop(draft: Draft, id: string | undefined, details: ShopDetails): void {
  const { now, newId } = draft.moment;
  const shop = id === undefined ? { id: newId(), createdAt: now } : draft.household.shops.get(id);
  if (shop) draft.put("shops", { ...shop, ...details });
}

export function deleteShop(draft: Draft, id: string): void {
  takeShopOffChecks(draft, id);
  draft.remove("shops", id);
}
