import type { Household, Item, Purchase } from "../model";
import { inNameOrder } from "../stock/overview";
import { counted, dotted } from "../text/wording";
import type { RunningSums } from "./spending/runningSums";
import { sharesByShop } from "./spending/shares";

// What History can be filtered by. Each choice is also found by the names it used to have.

/** Every shop that history mentions. */
export const shopChoices = (sums: RunningSums, shops: Household["shops"]) =>
  inNameOrder(
    sharesByShop(sums.days(), shops).map(({ id, name, count, deleted, recordedAs }) => {
      const former = recordedAs.filter((old) => old !== (shops.get(id)?.name ?? name)).join(", ");
      const meta = dotted(
        counted(count, "purchase"),
        former && `was ${former}`,
        deleted && "deleted"
      );
      return { id, name, keywords: former, meta };
    })
  );

export function itemChoice(item: Item, purchases: readonly Purchase[]) {
  const renamed = purchases.filter(({ itemName }) => itemName !== item.name);
  if (renamed.length === 0) return item;
  return { ...item, keywords: [...new Set(renamed.map(({ itemName }) => itemName))].join(" ") };
}
