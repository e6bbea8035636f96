import { todayIn } from "./calendar";
import { awayOn, daysFrom, earlier, inOrder, latestOf, livedInOrder } from "./steps";

// An item keeps every fact that it was told, and a rate for every day. A fact is a count, a purchase
// (it has `boughtOn`), or a mark: a day that the stock is based on, with nothing added.

export const tripsOf = (world, item) =>
  item.goesOff ? [] : world.trips.filter(({ stillUsed }) => stillUsed !== item.key);

export const lastFactDay = (item) => latestOf(item.facts.map(({ date }) => date));

export function stockOn(world, item, day, facts = item.facts) {
  const isAway = awayOn(tripsOf(world, item));
  const changes = item.rateChanges.map(({ after, rate }) => ({ time: Date.parse(after), rate }));
  const rateOn = (time) => changes.findLast((it) => it.time < time)?.rate ?? item.firstRate;
  return livedInOrder(facts, (time) => (isAway(time) ? 0 : rateOn(time)), day);
}

export const rateOf = (item) => item.rateChanges.at(-1)?.rate ?? item.firstRate;

const note = (world, item, fact) => item.facts.push({ quantity: 0, ...fact, told: ++world.told });

/** Whatever is dated ahead happened today, in the same order. */
export function bringBack(world, item) {
  const today = todayIn(world);
  for (const fact of inOrder(item.facts)) {
    if (fact.date > today) Object.assign(fact, { date: today, told: ++world.told });
    if (fact.boughtOn > today) fact.boughtOn = fact.date;
  }
  for (const change of item.rateChanges) change.after = earlier(change.after, today);
}

export function tell(world, item, { date = todayIn(world), ...fact } = {}) {
  if (date === todayIn(world)) bringBack(world, item);
  note(world, item, { date, ...fact });
}

export const count = (world, item, quantity) => tell(world, item, { quantity, counted: true });

function setRateAfter(world, item, after, rate) {
  item.rateChanges = [...item.rateChanges.filter((it) => it.after < after), { after, rate }];
  note(world, item, { date: after });
}

/** A typed rate applies from the base date that Stock shows. */
export function typeRate(world, item, rate, baseDate) {
  if (rate !== rateOf(item)) setRateAfter(world, item, baseDate, rate);
}

/** A tip applies from the last count or the purchase before last, whichever is later. */
export function acceptTip(world, item, rate, baseDate) {
  typeRate(world, item, rate, baseDate);
  const facts = inOrder(item.facts);
  const since = latestOf([
    facts.findLast((fact) => fact.counted)?.date,
    facts.filter((fact) => fact.entry).at(-2)?.date,
  ]);
  if (since) setRateAfter(world, item, since, rate);
  else Object.assign(item, { firstRate: rate, rateChanges: [] });
}

/** What a rollover booked days late goes into use on the day it was bought. */
export function takeLateOffer(item) {
  for (const fact of item.facts) {
    if (fact.entry && daysFrom(fact.boughtOn, fact.date) > 1) fact.date = fact.boughtOn;
  }
}

/** The facts up to this day become one, which nothing can correct any more. */
export function fold(world, item, date) {
  const old = item.facts.filter((fact) => fact.date <= date);
  const boughtOn = latestOf(old.map((fact) => fact.boughtOn));
  item.facts = [
    { date, quantity: stockOn(world, item, date, old), counted: true, boughtOn, told: 0 },
    ...item.facts.filter((fact) => fact.date > date),
  ];
}
