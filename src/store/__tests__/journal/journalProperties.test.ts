import fc from "fast-check";
import { added, aHousehold, anItem, aStock, run } from "@/rules/__tests__/support";
import { addCheck } from "@/rules/checks/checks";
import { confirmAll, rollOver } from "@/rules/checks/confirm";
import { updateItem } from "@/rules/items";
import { outlookOn } from "@/rules/stock/estimate";
import { foldJournals, rewriteJournal } from "@/rules/stock/journal/write";
import { recordPurchase, takeBackPurchases } from "@/rules/stock/purchases";
import { countStock, replenish } from "@/rules/stock/stock";
import { addTrip, removeTrip } from "@/rules/stock/trips";
import { dayAfter } from "../support/households";
import { awayOn, confirmed, corrected, livedInOrder } from "../support/oracle/steps";

const day = (number) => dayAfter("2027-01-01", number);
const LAST = 60;

const lasts = fc.constantFrom(0.7, 2, 9, 30, 365);
const quantity = fc.integer({ min: 1, max: 12 });
const opening = (consumptionValue) =>
  aHousehold({
    items: [anItem({ consumptionValue })],
    stocks: [aStock({ baseQuantity: 3, baseDate: day(0) })],
    settings: { lastRolloverDate: day(0) },
  });
const on = (number, household, rule) =>
  run(run(household, rollOver, day(number)).household, rule, day(number));
const estimateOf = ({ items, stocks }) =>
  outlookOn(items.get("rice"), stocks.get("rice"), day(LAST)).estimate;

const fact = fc.record({
  kind: fc.constantFrom("purchase", "purchase", "count", "trip"),
  at: fc.integer({ min: 1, max: LAST }),
  quantity,
  told: fc.noBias(fc.integer({ min: 0, max: LAST })),
});
const facts = fc.uniqueArray(fact, { selector: ({ at }) => at, maxLength: 12, size: "max" });
const tripOf = ({ at, quantity }) => ({ from: day(at), to: day(at + quantity) });

/** A count is told on its day, a purchase on it or later, and a trip at any time. */
const toldOn = ({ kind, at, told }) =>
  ({ count: at, purchase: Math.max(at, told), trip: told })[kind];

function tell(draft, told) {
  if (told.kind === "count") countStock(draft, "rice", told.quantity);
  else if (told.kind === "trip") addTrip(draft, tripOf(told));
  else recordPurchase(draft, "rice", told, day(told.at));
}

function afterTelling(all, daysAUnit) {
  let household = opening(daysAUnit);
  for (const told of [...all].sort((a, b) => toldOn(a) - toldOn(b))) {
    household = on(toldOn(told), household, (draft) => tell(draft, told)).household;
  }
  return on(LAST, household, () => {}).household;
}

it("facts on different days give the same stock in every order of entry", () =>
  fc.assert(
    fc.property(facts, lasts, (all, daysAUnit) => {
      const lived = [{ kind: "count", at: 0, quantity: 3 }, ...all]
        .filter(({ kind }) => kind !== "trip")
        .map(({ kind, at, quantity }) => ({ date: day(at), quantity, counted: kind === "count" }));
      const isAway = awayOn(all.filter(({ kind }) => kind === "trip").map(tripOf));
      expect(estimateOf(afterTelling(all, daysAUnit))).toBeCloseTo(
        livedInOrder(lived, (time) => (isAway(time) ? 0 : 1 / daysAUnit), day(LAST)),
        8
      );
    }),
    { numRuns: 300 }
  ));

it("entering a fact and taking it back changes nothing", () =>
  fc.assert(
    fc.property(
      facts,
      lasts,
      fact.filter(({ kind }) => kind !== "count"),
      (all, daysAUnit, extra) => {
        const before = afterTelling(all, daysAUnit);
        const told = on(LAST, before, (draft) => tell(draft, extra));
        const { household } = on(LAST, told.household, (draft) => {
          takeBackPurchases(draft, added(told, "purchases"));
          for (const { id } of added(told, "trips")) removeTrip(draft, id);
        });
        const stock = before.stocks.get("rice");
        expect(household.stocks.get("rice")).toEqual({
          ...stock,
          baseQuantity: expect.closeTo(stock.baseQuantity, 9),
        });
      }
    ),
    { numRuns: 300 }
  ));

it("with nothing back-dated, the stock is that of the specification's steps, also when replayed", () => {
  const move = fc.record({
    action: fc.constantFrom("check", "check", "confirm", "count", "replenish", "rate"),
    wait: fc.constantFrom(0, 0, 1, 3, 40),
    quantity,
    daysAUnit: lasts,
  });
  fc.assert(
    fc.property(fc.array(move, { minLength: 60, maxLength: 60 }), (moves) => {
      let household = opening(10);
      let [today, rate, check] = [0, 0.1, undefined];
      let stock = { baseQuantity: 3, baseDate: day(0) };
      const book = (line) =>
        void (stock = line ? confirmed(stock, () => rate, line, day(today)) : stock);

      for (const { action, wait, quantity, daysAUnit } of moves) {
        today += wait;
        if (wait > 0) check = book(check);
        const line = { quantity, createdDate: day(today) };
        const [bySpecification, byApp] = {
          check: [() => (check ??= line), (draft) => addCheck(draft, "rice", { quantity })],
          confirm: [() => (check = book(check)), confirmAll],
          count: [
            () => (stock = corrected(stock, quantity / 4, day(today))),
            (draft) => countStock(draft, "rice", quantity / 4),
          ],
          replenish: [() => book(line), (draft) => replenish(draft, "rice", { quantity })],
          rate: [
            () => (rate = 1 / daysAUnit),
            (draft) => updateItem(draft, "rice", { consumptionValue: daysAUnit }),
          ],
        }[action];
        bySpecification();
        const live = on(today, household, byApp).household;
        household = on(today, live, (draft) => {
          foldJournals(draft);
          rewriteJournal(draft, "rice");
        }).household;
        for (const { stocks } of [live, household]) {
          expect(stocks.get("rice")).toMatchObject({
            ...stock,
            baseQuantity: expect.closeTo(stock.baseQuantity, 8),
          });
        }
      }
    }),
    { numRuns: 40 }
  );
});
