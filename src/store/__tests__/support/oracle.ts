// The specification's steps, transcribed with no code from the app. It knows nothing of back-dating:
// a life told out of order is put in order first, and then lived from its start.

const DAY = 86_400_000;

export function estimate({ baseQuantity, baseDate }, rate, today, isAway = (_day) => false) {
  let days = 0;
  for (let time = Date.parse(baseDate) + DAY; time <= Date.parse(today); time += DAY) {
    if (!isAway(time)) days += 1;
  }
  return Math.max(0, baseQuantity - rate * days);
}

export const awayOn = (trips) => (time) =>
  trips.some(({ from, to }) => Date.parse(from) <= time && time <= Date.parse(to));

export const corrected = (stock, quantity, today) => ({
  ...stock,
  baseQuantity: quantity,
  baseDate: today,
});

export const confirmed = (stock, rate, { quantity, createdDate }, today, isAway) => ({
  baseQuantity: estimate(stock, rate, today, isAway) + quantity,
  baseDate: today,
  lastPurchaseDate: createdDate,
});

/** Today's estimate, had each fact been entered on its own day. */
export function livedInOrder(facts, rate, trips, today) {
  const isAway = awayOn(trips);
  let stock = { baseQuantity: 0, baseDate: today };
  for (const { date, quantity, counted } of [...facts].sort((a, b) =>
    a.date.localeCompare(b.date)
  )) {
    stock = counted
      ? corrected(stock, quantity, date)
      : confirmed(stock, rate, { quantity, createdDate: date }, date, isAway);
  }
  return estimate(stock, rate, today, isAway);
}
