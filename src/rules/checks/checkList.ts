import { inOrderAdded } from "./checks";
import type { CheckOrder, Household, PurchaseCheck } from "../model";
import { describeTally, formatPrice, tallyOf } from "../text/money";
import { compareNames } from "../text/names";
import { describeAmount, dotted } from "../text/wording";

type Listed = Pick<Household, "checks" | "items" | "shops">;
type Grouped = Pick<PurchaseCheck, "itemId" | "shopId">;

const shopNameOf = ({ shops }: Listed, check: Grouped) =>
  check.shopId === undefined ? undefined : shops.get(check.shopId)?.name;

function groupOf(household: Listed, order: CheckOrder | undefined, check: Grouped): string {
  if (order === "shop") return shopNameOf(household, check) ?? "";
  return order === "category" ? (household.items.get(check.itemId)?.category ?? "") : "";
}

/** Rows with no shop, or no category, come last. */
const compareGroups = (a: string, b: string) =>
  a === b ? 0 : Number(!a) - Number(!b) || compareNames(a, b);

export const orderedChecks = (household: Listed, order?: CheckOrder): PurchaseCheck[] =>
  inOrderAdded(household.checks)
    .map((check) => ({ check, group: groupOf(household, order, check) }))
    .sort((a, b) => compareGroups(a.group, b.group))
    .map(({ check }) => check);

/** Where an item comes in the chosen order when it is the latest to be put on the check. */
export function placeOnCheck(household: Household, itemId: string): number {
  const { checkOrder } = household.settings;
  const own = groupOf(household, checkOrder, { itemId });
  return [...household.checks.values()].filter(
    (check) =>
      check.itemId !== itemId && compareGroups(groupOf(household, checkOrder, check), own) <= 0
  ).length;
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
