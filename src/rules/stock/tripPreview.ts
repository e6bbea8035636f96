import type { DayRange, Item } from "../model";
import type { Draft } from "../model/draft";
import { estimateIn, estimatesChangedBy, inNameOrder } from "./overview";
import { addTrip } from "./trips";

export interface TripEffect {
  item: Item;
  /** None when only the days to come will change it. */
  today?: { before: number; after: number };
}

/** Adds the trip, and lists the tracked items that it changes: at once, and then as its days pass. */
export function previewTrip(draft: Draft, range: DayRange): TripEffect[] {
  addTrip(draft, range);
  const { household, today } = draft;
  const now = estimatesChangedBy(draft).map(({ item, ...figures }) => ({ item, today: figures }));
  const changed = new Set(now.map(({ item }) => item));
  // What is out today can still be bought before leaving.
  const standsStill = (item: Item) =>
    !item.perishable && (range.from > today || estimateIn(household, item.id, today) > 0);
  const later = (range.to > today ? inNameOrder(household.items.values()) : [])
    .filter((item) => !changed.has(item) && standsStill(item))
    .map((item) => ({ item }));
  return [...now, ...later].filter(({ item }) => item.active);
}
