import { dayAfter, times } from "../households";
import * as history from "../oracle/history";

const entryOf = (world, pick) => history.newestFirst(world)[pick];
const hasEntry = ({ world, pick }) => entryOf(world, pick);

/** Many lines of one item soon make its journal long enough to fold. */
const namesBought = ({ name, other, pick }) => [...times(pick ? 1 : 10, () => name), other];

/** A row or two years of them, oldest first. */
const importedRows = ({ name, date, quantity, cents, yes }) =>
  times(yes ? 26 : 1, (back) => ({
    name,
    date: dayAfter(date, -28 * back),
    quantity,
    cents,
  })).reverse();

function asFile(rows) {
  const lines = rows.map(({ date, name, quantity, cents }) =>
    [date, name, quantity, cents && (cents / 100).toFixed(2)].join()
  );
  return Buffer.from(["date,item,quantity,price", ...lines].join("\n"));
}

export const HISTORY_MOVES = {
  pastShop: {
    weight: 6,
    app(actions, given) {
      const lines = namesBought(given).map((name) => ({ name, ...given.details }));
      return actions.addPastShop(given.date, lines, given.details.shopId);
    },
    oracle(world, given) {
      for (const name of namesBought(given)) history.addPastPurchase(world, { ...given, name });
    },
  },
  editEntry: {
    weight: 2,
    when: hasEntry,
    app: (actions, { screen, pick, details }) =>
      actions.editPurchase(screen.history[pick], details),
    oracle: (world, { pick, quantity, cents, shop }) =>
      history.editEntry(world, entryOf(world, pick), { quantity, cents, shop }),
  },
  redateEntry: {
    weight: 3,
    when: hasEntry,
    app: (actions, { screen, pick, date }) => actions.editPurchase(screen.history[pick], { date }),
    oracle: (world, { pick, date }) => history.editEntry(world, entryOf(world, pick), { date }),
  },
  editVisit: {
    weight: 2,
    when: hasEntry,
    app(actions, { screen, pick, yes, date, details: { shopId } }) {
      const one = screen.history[pick];
      const visit = screen.history.filter((it) => it.date === one.date && it.shopId === one.shopId);
      return actions.editVisit(visit, yes ? { date } : { shopId });
    },
    oracle(world, { pick, yes, date, shop }) {
      const one = entryOf(world, pick);
      const visit = world.history.filter((it) => it.date === one.date && it.shop === one.shop);
      for (const entry of visit) history.editEntry(world, entry, yes ? { date } : { shop });
    },
  },
  notBought: {
    weight: 3,
    when: hasEntry,
    app: (actions, { screen, pick }) => actions.takeBackPurchases([screen.history[pick]]),
    oracle: (world, { pick }) => history.takeBack(world, entryOf(world, pick)),
  },
  deleteEntry: {
    weight: 2,
    when: hasEntry,
    undo: "outlivesMidnight",
    app: (actions, { screen, pick }) => actions.deletePurchases([screen.history[pick]]),
    oracle: (world, { pick }) => history.deleteEntry(world, entryOf(world, pick)),
  },
  importHistory: {
    folds: true,
    prepare: (phone, given) => phone.actions.planImport("history", asFile(importedRows(given))),
    app: (actions, { prepared }) => actions.applyImport(prepared, false),
    oracle: (world, given) => history.importHistory(world, importedRows(given)),
  },
};
