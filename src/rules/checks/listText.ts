import type { Household, PurchaseCheck } from "../model";
import { isolated } from "../text/direction";
import { describeTally, formatPrice, tallyOf } from "../text/money";
import { describeAmount, dotted } from "../text/wording";
import { inGroups, ownShop } from "./checkList";
import { inOrderAdded } from "./checks";

/** The check as a message, which Paste a list reads back. */
export function checkListText(household: Household, shopOf = ownShop): string {
  const { items, shops, settings } = household;
  const checks = inOrderAdded(household.checks);
  const anyUnticked = checks.some((check) => check.planned);

  function textOf(check: PurchaseCheck): string {
    const { name = "", unitLabel = "" } = items.get(check.itemId) ?? {};
    const mark = anyUnticked && !check.planned ? "✓" : "-";
    const amount = describeAmount(check.quantity, isolated(unitLabel));
    return dotted(
      `${mark} ${isolated(name)}: ${amount}${check.note ? ` (${isolated(check.note)})` : ""}`,
      check.unitPrice !== undefined &&
        `${isolated(formatPrice(check.unitPrice, settings.currency))} each`,
      isolated(shops.get(shopOf(check) ?? "")?.name ?? "")
    );
  }

  const groups = inGroups(household, checks, shopOf);
  const tally = tallyOf(checks);
  return [
    "Purchase check",
    ...groups.flatMap(({ name, lines }) => [
      ...(groups.length > 1 ? [`${isolated(name)}:`] : []),
      ...lines.map(textOf),
    ]),
    ...(tally.unpriced < tally.count ? [`Total: ${describeTally(tally, settings.currency)}`] : []),
  ].join("\n");
}
