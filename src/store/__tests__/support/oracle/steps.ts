// The specification's steps, transcribed with no code from the app. They know nothing of back-dating:
// a life told out of order is put in order first, and then lived from its start.

const DAY = 86_400_000;

export const daysFrom = (first, last) => (Date.parse(last) - Date.parse(first)) / DAY;

export const earlier = (a, b) => (a < b ? a : b);

export const latestOf = (days) => days.filter(Boolean).sort().at(-1);

/** `usedOn` takes a day's time and gives the units used on it. */
export function estimate({ baseQuantity, baseDate }, usedOn, today) {
  let used = 0;
  for (let time = Date.parse(today), base = Date.parse(baseDate); time > base; time -= DAY) {
    used += usedOn(time);
  }
  return Math.max(0, baseQuantity - used);
}

export function awayOn(trips) {
  const spans = trips.map(({ from, to }) => ({ from: Date.parse(from), to: Date.parse(to) }));
  return (time) => spans.some(({ from, to }) => from <= time && time <= to);
}

export const corrected = (stock, quantity, today) => ({
  ...stock,
  baseQuantity: quantity,
  baseDate: today,
});

export const confirmed = (stock, usedOn, { quantity, createdDate }, today) => ({
  baseQuantity: estimate(stock, usedOn, today) + quantity,
  baseDate: today,
  lastPurchaseDate: createdDate,
});

/** By date, and within a day by the order in which they were told. */
export const inOrder = (facts) =>
  [...facts].sort((a, b) => (a.date === b.date ? a.told - b.told : a.date < b.date ? -1 : 1));

/** Today's estimate, had each fact been entered on its own day. */
export function livedInOrder(facts, usedOn, today) {
  const life = inOrder(facts);
  const lastCount = life.findLastIndex((fact) => fact.counted);
  let stock = { baseQuantity: 0, baseDate: today };
  for (const { date, quantity, counted } of life.slice(Math.max(0, lastCount))) {
    stock = counted
      ? corrected(stock, quantity, date)
      : confirmed(stock, usedOn, { quantity, createdDate: date }, date);
  }
  return estimate(stock, usedOn, today);
}
