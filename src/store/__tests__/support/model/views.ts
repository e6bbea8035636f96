import { clockTrouble } from "@/rules/model/calendar";
import { dailyRate } from "@/rules/stock/estimate";
import { latestReceipt, lowLinesToCheck } from "../../../selectors";
import { todayIn, troubleIn } from "../oracle/calendar";
import { linesOf, receiptOf } from "../oracle/checks";
import { newestFirst } from "../oracle/history";
import { awayOn, latestOf } from "../oracle/steps";
import { lastFactDay, rateOf, stockOn, tripsOf } from "../oracle/stock";

// What the shopper can see, from the app and from the oracle, in rows of text that compare.

const row = (...cells) => cells.map((cell) => (cell === false ? "" : cell)).join(" | ");
const rounded = (amount) => Math.round(amount * 1e6) / 1e6;
const inCents = (amount) => amount && Math.round(amount * 100);

export const byDates = (trips) =>
  [...trips].sort((a, b) => (a.from + a.to < b.from + b.to ? -1 : 1));

export const itemNamed = (phone, name) =>
  [...phone.household.items.values()].find((item) => item.name === name);

export const baseDateOf = (phone, name) => phone.stock(itemNamed(phone, name)?.id ?? "")?.baseDate;

export function appView(phone) {
  const { household, history, state } = phone;
  const nameOf = ({ itemId }) => household.items.get(itemId).name;
  const itemRow = (item) => {
    const { baseDate, lastPurchaseDate } = phone.stock(item.id);
    const stock = [rounded(phone.estimate(item.id)), baseDate, lastPurchaseDate];
    return row(item.name, ...stock, dailyRate(item), item.active, item.oneOff, item.perishable);
  };
  const lineRow = (line) => {
    const { quantity, unitPrice, shopId, createdDate, planned } = line;
    const shop = household.shops.get(shopId)?.name;
    return row(nameOf(line), quantity, inCents(unitPrice), shop, createdDate, !planned);
  };
  return {
    day: row(state.today, clockTrouble(household.settings, state.clockDay)),
    items: [...household.items.values()].map(itemRow).sort(),
    low: lowLinesToCheck(state)
      .map(({ item }) => item.name)
      .sort(),
    lines: [...household.checks.values()].sort((a, b) => a.sequence - b.sequence).map(lineRow),
    history: history.map((it) =>
      row(nameOf(it), it.quantity, inCents(it.total), it.shopName, it.date)
    ),
    receipt: (latestReceipt(state)?.lines ?? []).map(({ purchaseId, bookedBy }) =>
      row(
        bookedBy,
        history.findIndex(({ id }) => id === purchaseId)
      )
    ),
    trips: byDates(household.trips.values()).map(({ from, to }) => row(from, to)),
  };
}

/** The base date is the last fact's. The app may have moved it on to a day away that has passed. */
function stockOf(world, item, shownBase) {
  const onDayAway = awayOn(tripsOf(world, item))(Date.parse(shownBase));
  const moved = onDayAway && shownBase <= world.latestDay && shownBase;
  const baseDate = latestOf([lastFactDay(item), moved]);
  const estimate = stockOn(world, item, latestOf([baseDate, todayIn(world)]));
  return { item, baseDate, estimate };
}

const TERM_DAYS = 7;

export function oracleView(world, phone) {
  const history = newestFirst(world);
  const stocks = Object.values(world.items).map((item) =>
    stockOf(world, item, baseDateOf(phone, item.name))
  );
  const itemRow = ({ item, baseDate, estimate }) => {
    const stock = [rounded(estimate), baseDate, latestOf(item.facts.map((it) => it.boughtOn))];
    return row(item.name, ...stock, rateOf(item), item.tracked, item.oneOff, item.goesOff);
  };
  const isLow = ({ item, estimate }) =>
    item.tracked && rounded(estimate / rateOf(item)) <= TERM_DAYS && !world.lines[item.name];
  return {
    day: row(todayIn(world), troubleIn(world)),
    items: stocks.map(itemRow).sort(),
    low: stocks
      .filter(isLow)
      .map(({ item }) => item.name)
      .sort(),
    lines: linesOf(world).map((it) =>
      row(it.name, it.quantity, it.cents, it.shop, it.date, it.ticked)
    ),
    history: history.map((it) =>
      row(it.name, it.quantity, it.cents && it.cents * it.quantity, it.shop, it.date)
    ),
    receipt: receiptOf(world).map(({ entry, by }) => row(by, history.indexOf(entry))),
    trips: byDates(world.trips).map(({ from, to }) => row(from, to)),
  };
}
