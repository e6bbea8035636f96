import { dayAfter, detailsOf } from "../households";
import { confirm } from "../oracle/checks";
import { buy } from "../oracle/history";
import { deleteItem, track } from "../oracle/items";
import { latestOf } from "../oracle/steps";
import * as stock from "../oracle/stock";
import { byDates } from "./views";

const exists = ({ item }) => item;
const isTracked = ({ item }) => item?.tracked;

/** Over, under way or still to come. */
function tripOf({ date, pick }) {
  const from = dayAfter(date, 3 - pick);
  return { from, to: dayAfter(from, pick * pick) };
}

export const STOCK_MOVES = {
  addItem: {
    weight: 6,
    when: ({ item }) => !item || item.oneOff,
    undo: "none",
    app: (actions, { name, consumptionValue, amount }) =>
      actions.addItem(detailsOf(name, { consumptionValue }), amount),
    oracle: (world, { name, amount, rate, baseDate }) =>
      track(world, name, { haveNow: amount, rate, baseDate }),
  },
  deleteItem: {
    when: ({ item, yes }) => item && yes,
    undo: "none",
    app: (actions, { id }) => actions.deleteItem(id),
    oracle: (world, { name }) => deleteItem(world, name),
  },
  saveItemForm: {
    weight: 4,
    when: exists,
    undo: "none",
    app: (actions, { id, consumptionValue, pick }) =>
      actions.editItem(id, { consumptionValue, perishable: pick === 0, active: true }),
    oracle(world, { item, rate, baseDate, pick }) {
      stock.typeRate(world, item, rate, baseDate);
      Object.assign(item, { goesOff: pick === 0, tracked: true, oneOff: false });
    },
  },
  count: {
    weight: 2,
    when: exists,
    app: (actions, { id, amount, yes }) => actions.countStock(id, amount, yes),
    oracle(world, { item, line, amount, yes }) {
      if (line && yes) confirm(world, line);
      stock.count(world, item, amount);
    },
  },
  untouchedCount: {
    when: exists,
    app: (actions, { id, yes }) => actions.enterStock(id, [{ kind: "count", includesCheck: yes }]),
    oracle: (world, { item, today, baseDate }) =>
      stock.count(world, item, stock.stockOn(world, item, latestOf([today, baseDate]))),
  },
  replenish: {
    weight: 4,
    when: exists,
    app: (actions, { id, details, line, yes }) =>
      actions.enterStock(id, [{ kind: "purchase", details, replacesCheck: line && yes }]),
    oracle(world, { name, today, quantity, cents, shop, yes }) {
      if (yes) delete world.lines[name];
      buy(world, { name, date: today, quantity, cents, shop });
    },
  },
  acceptTip: {
    weight: 2,
    when: isTracked,
    app: (actions, { id, consumptionValue }) => actions.applySuggestion(id, { consumptionValue }),
    oracle: (world, { item, rate, baseDate }) => stock.acceptTip(world, item, rate, baseDate),
  },
  buyLessOften: {
    when: isTracked,
    app: (actions, { id, consumptionValue }) => actions.buyLessOften(id, { consumptionValue }),
    oracle(world, { item, rate, baseDate, today }) {
      stock.acceptTip(world, item, rate, baseDate);
      const left = stock.stockOn(world, item, latestOf([today, stock.lastFactDay(item)]));
      if (left < 1e-9) stock.tell(world, item);
    },
  },
  stopTracking: {
    when: isTracked,
    app: (actions, { id }) => actions.stopTracking([id]),
    oracle: (_, { item }) => (item.tracked = false),
  },
  lateOffer: {
    weight: 2,
    app: (actions, { screen }) => actions.adoptLikelierStock([...screen.household.items.keys()]),
    oracle: (world) => Object.values(world.items).forEach(stock.takeLateOffer),
  },
  addTrip: {
    weight: 3,
    when: (given) => !given.world.trips.some(({ from }) => from === tripOf(given).from),
    app: (actions, given) =>
      actions.addTrip({ ...tripOf(given), stillUsed: given.yes && given.id ? [given.id] : [] }),
    oracle: (world, given) =>
      world.trips.push({ ...tripOf(given), stillUsed: given.yes && given.item?.key }),
  },
  removeTrip: {
    weight: 2,
    when: ({ world, pick }) => pick < world.trips.length,
    app: (actions, { screen, pick }) =>
      actions.removeTrip(byDates(screen.household.trips.values()).at(-pick).id),
    oracle(world, { pick }) {
      const trip = byDates(world.trips).at(-pick);
      world.trips = world.trips.filter((other) => other !== trip);
    },
  },
};
