import fc from "fast-check";
import { isLow, outlookAfter, outlookOn, runOutDay, urgencyOf } from "../estimate";
import { describeDaysLeft, oneDecimal } from "../../text/wording";
import { anItem, aStock, TODAY } from "../../__tests__/support";

it.each([
  [1, 10, 8, "0.2", "2 days left", true, "soon"],
  [1, 9, 2, "0.8", "7 days left", true, "soon"],
  [0.04, 180, 0, "0.0", "7 days left", false, "fine"],
  [1, 10, 9, "0.1", "1 day left", true, "soon"],
  [0.05, 10, 0, "0.1", "Runs out today", true, "today"],
  [1, 49, 49, "0.0", "Out of stock", true, "out"],
  [1, 10, 400, "0.0", "Out of stock", true, "out"],
])("%d at %d days a unit, on day %d: %s, %s", (quantity, consumptionValue, days, ...expected) => {
  const item = anItem({ consumptionValue });
  const outlook = outlookAfter(item, quantity, days);
  expect([
    oneDecimal(outlook.estimate),
    describeDaysLeft(outlook),
    isLow(item, outlook, 7),
    urgencyOf(outlook, 7),
  ]).toEqual(expected);
});

it("takes nothing off a stock that is dated tomorrow", () => {
  expect(outlookOn(anItem(), aStock({ baseDate: "2027-01-07" }), TODAY).estimate).toBe(1);
});

it("takes nothing off a stock that is dated today, at the fastest rate", () => {
  const item = anItem({ consumptionMode: "usesPerDay", consumptionValue: 1e6, usesPerUnit: 1e-4 });
  expect(outlookAfter(item, 3, 0).estimate).toBe(3);
});

it("never runs out at a rate of 0", () => {
  const item = anItem({ consumptionMode: "usesPerDay", consumptionValue: 0 });
  expect(outlookAfter(item, 1, 100)).toEqual({ estimate: 1, daysLeft: Infinity });
  expect(runOutDay(item, aStock())).toBeUndefined();
});

it("agrees with exact integer arithmetic, on and beside the boundary", () => {
  const between = (min, max) => fc.noBias(fc.integer({ min, max }));
  let onBoundary = 0;
  const agrees = (byUses, hundredths, uses, usesPerUnit, termDays, offset) => {
    // A unit lasts usesPerUnit / uses days, and the stock lasts numerator / denominator.
    const [numerator, denominator] = [hundredths * usesPerUnit, 100 * uses];
    const days = Math.max(0, Math.floor(numerator / denominator) - termDays + offset);
    const left = Math.max(0, numerator - days * denominator);
    if (left === termDays * denominator) onBoundary += 1;

    const item = anItem(
      byUses
        ? { consumptionMode: "usesPerDay", consumptionValue: uses, usesPerUnit }
        : { consumptionValue: usesPerUnit / uses }
    );
    const outlook = outlookAfter(item, hundredths / 100, days);
    expect([
      isLow(item, outlook, termDays),
      Math.floor(outlook.daysLeft),
      outlook.estimate === 0,
    ]).toEqual([left <= termDays * denominator, Math.floor(left / denominator), left === 0]);
  };
  const hundredths = fc.oneof(
    between(0, 5000),
    between(0, 50).map((units) => units * 100)
  );
  fc.assert(
    fc.property(
      fc.boolean(),
      hundredths,
      between(1, 10),
      between(1, 365),
      between(1, 90),
      between(-1, 1),
      agrees
    ),
    { numRuns: 10_000 }
  );
  expect(onBoundary).toBeGreaterThan(300);
});
