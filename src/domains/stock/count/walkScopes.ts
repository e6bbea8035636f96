import { groupedBy } from "@/rules/groups";
import { mostInDoubt } from "@/rules/stock/doubt";
import { categoriesOf, oldestCountFirst, type StockLine } from "@/rules/stock/overview";
import { nameKey } from "@/rules/text/names";
import { listedLines } from "@/store/selectors";
import type { ShopperState } from "@/store/state";

export interface WalkScope {
  /** A category may be named like one of the fixed scopes. */
  key: string;
  name: string;
  /** In the order of the walk. */
  itemIds: readonly string[];
}

const scopeOf = (key: string, name: string, lines: readonly StockLine[] = []): WalkScope => ({
  key,
  name,
  itemIds: lines.map((line) => line.item.id),
});

/** Leaves out what was counted today, so that a walk left halfway picks up where it stopped. */
const dueLines = (state: ShopperState) =>
  oldestCountFirst(
    listedLines(state).filter(
      ({ item, stock }) => item.active && (stock.lastCountDate ?? "") < state.today
    )
  );

export const wholeCupboard = (state: ShopperState) => scopeOf("all", "Everything", dueLines(state));

/** The parts of the cupboard that still have something to count. */
export function partsOfCupboard(state: ShopperState): WalkScope[] {
  const due = dueLines(state);
  const byCategory = groupedBy(due, ({ item }) => nameKey(item.category ?? ""));
  return [
    scopeOf("doubt", "Most in doubt", mostInDoubt(due, state.today)),
    ...categoriesOf(due.map((line) => line.item)).map((name) =>
      scopeOf(`category ${name}`, name, byCategory.get(nameKey(name)))
    ),
  ].filter((scope) => scope.itemIds.length > 0);
}
