import { readFileSync } from "node:fs";
import { aHousehold, finish, run } from "../../__tests__/support";

export const empty = aHousehold({ items: [], stocks: [] });

export const example = (name) => readFileSync(`${__dirname}/../../../../examples/${name}.csv`);
export const fixture = (name) => readFileSync(`${__dirname}/fixtures/${name}.csv`);

/** Newest first. */
export const historyOf = (household) => run(household, () => {}).storedLedger("purchases");

export function planned(planner, file, household = empty, customs = undefined) {
  const { today } = run(household, () => {});
  const holdings = { household, today, purchases: () => historyOf(household) };
  return finish(planner(Buffer.from(file), holdings, customs));
}

export const applied = (plan, household = empty, keepCounts = false) =>
  run(household, (draft) => plan.apply(draft, keepCounts));
