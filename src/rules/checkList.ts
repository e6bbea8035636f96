import { inOrderAdded } from "./checks";
import type { CheckOrder, Household, PurchaseCheck } from "./model";
import { describeTally, formatPrice, tallyOf } from "./money";
import { compareNames } from "./names";
import { describeAmount, dotted } from "./wording";

type Listed = Pick<Household, "checks" | "items" | "shops">;

const shopNameOf = ({ shops }: Listed, check: PurchaseCheck) =>
  check.shopId === undefined ? undefined : shops.get(check.shopId)?.name;

/** Rows with no shop, or no category, come last. */
export function orderedChecks(household: Listed, order: CheckOrder = "added"): PurchaseCheck[] {
  const checks = inOrderAdded(household.checks);
  if (order === "added") return checks;
  const groupOf = (check: PurchaseCheck) =>
    (order === "shop"
      ? shopNameOf(household, check)
      : household.items.get(check.itemId)?.category) ?? "";
  return checks
    .map((check) => ({ check, group: groupOf(check) }))
    .sort((a, b) => Number(!a.group) - Number(!b.group) || compareNames(a.group, b.group))
    .map(({ check }) => check);
}

export function checkListText(household: Household): string {
  const { currency, checkOrder } = household.settings;
  const checks = orderedChecks(household, checkOrder);
  const lines = checks.map((check) => {
    const item = household.items.get(check.itemId);
    return dotted(
      `- ${item?.name}: ${describeAmount(check.quantity, item?.unitLabel ?? "")}`,
      check.unitPrice !== undefined && `${formatPrice(check.unitPrice, currency)} each`,
      shopNameOf(household, check)
    );
  });
  const tally = tallyOf(checks);
  const total = tally.unpriced < tally.count ? [`Total: ${describeTally(tally, currency)}`] : [];
  return ["Purchase check", ...lines, ...total].join("\n");
}
