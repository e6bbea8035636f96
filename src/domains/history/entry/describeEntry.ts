import type { Day, Purchase } from "@/rules/model";
import { describeQuantityAndPrice } from "@/rules/text/money";
import { shortDay } from "@/rules/text/wording";

/** "Rice, 2 × $2.50, 29 Dec" */
export const describeEntry = (entry: Purchase, currency: string, today: Day): string =>
  `${entry.itemName}, ${describeQuantityAndPrice(entry, currency)}, ${shortDay(entry.date, today)}`;
