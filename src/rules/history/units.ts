import type { Item, Purchase } from "../model";
import { nameKey } from "../text/names";
import { describeAmount } from "../text/wording";

export type HasUnit = Pick<Item, "unitLabel">;

/** The unit that it was bought in. */
export const unitOf = (purchase: Purchase, item: HasUnit | undefined): string =>
  purchase.unitLabel ?? item?.unitLabel ?? "";

/** "Bags" and "bag" are one unit. */
export const unitKey = (unit: string): string => nameKey(describeAmount(1, unit));

export const isSameUnit = (a: string, b: string): boolean => a === b || unitKey(a) === unitKey(b);

/** With no item, any unit will do. */
export const isInUnitOf = (item: HasUnit | undefined, purchase: Purchase): boolean =>
  !item || isSameUnit(unitOf(purchase, item), item.unitLabel);
