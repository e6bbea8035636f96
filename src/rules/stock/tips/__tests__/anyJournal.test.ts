import fc from "fast-check";
import { aHousehold, anItem, run } from "../../../__tests__/support";
import { RATE_RANGE } from "../../../model/limits";
import { applySuggestion, dismissSuggestion } from "../answers";
import { buy, count, day, suggest } from "./journals";

describe("for any journal", () => {
  const offset = fc.integer({ min: 0, max: 200 });
  const bought = fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 999 }));
  const found = fc.oneof(fc.nat(4), fc.double({ min: 0, max: 1e6, noNaN: true }));
  const inOrder = (all) => all.sort((a, b) => a.date.localeCompare(b.date));
  const event = fc.oneof(
    { weight: 3, arbitrary: fc.tuple(offset, bought).map((given) => buy(...given)) },
    fc.tuple(offset, found).map((given) => count(...given))
  );
  const journals = fc.array(event, { maxLength: 30, size: "max" }).map(inOrder);
  const rates = fc.record({
    consumptionMode: fc.constantFrom("daysPerUnit", "usesPerDay"),
    consumptionValue: fc.double({ ...RATE_RANGE, noNaN: true }),
    usesPerUnit: fc.constantFrom(1, 60, RATE_RANGE.max),
  });

  test("a tip is a valid rate, and either answer ends it", () => {
    let offered = 0;
    const property = fc.property(journals, rates, (journal, item) => {
      const tip = suggest(journal, { item, today: day(200) });
      if (!tip) return;
      offered++;
      expect(tip.consumptionValue).toBeGreaterThanOrEqual(RATE_RANGE.min);
      expect(tip.consumptionValue).toBeLessThanOrEqual(RATE_RANGE.max);
      for (const answer of [applySuggestion, dismissSuggestion]) {
        const before = aHousehold({ items: [anItem(item)] });
        const { items, stocks } = run(before, (draft) => answer(draft, "rice", tip)).household;
        const answered = { item: items.get("rice"), stock: stocks.get("rice"), today: day(200) };
        expect(suggest(journal, answered)).toBeUndefined();
      }
    });
    fc.assert(property, { numRuns: 400 });
    expect(offered).toBeGreaterThan(20);
  });

  test("purchases on fewer than three days suggest nothing", () => {
    const onTwoDays = fc.array(fc.tuple(fc.boolean(), bought));
    fc.assert(
      fc.property(offset, offset, onTwoDays, rates, (first, second, lines, item) => {
        const journal = lines.map(([early, quantity]) => buy(early ? first : second, quantity));
        expect(suggest(inOrder(journal), { item, today: day(200) })).toBeUndefined();
      })
    );
  });

  test("exact counts never question the rate that they prove, whatever is bought", () => {
    const steps = fc.array(fc.tuple(fc.integer({ min: 1, max: 40 }), fc.nat(12)), { minLength: 1 });
    fc.assert(
      fc.property(steps, (steps) => {
        let [at, left] = [0, 100];
        const journal = steps.flatMap(([days, quantity]) => {
          const purchase = quantity > 0 ? [buy(at, quantity)] : [];
          return [...purchase, count((at += days), (left += quantity - days / 10))];
        });
        expect(suggest([count(0, 100), ...journal])).toBeUndefined();
      })
    );
  });
});
