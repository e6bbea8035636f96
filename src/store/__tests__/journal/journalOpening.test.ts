import fc from "fast-check";
import { anItem, aSnapshot, TODAY } from "@/rules/__tests__/support";
import { dayAfter } from "../support/households";
import { confirmed, estimate } from "../support/oracle/steps";
import { aPhone } from "../support/phone";

const day = fc.constantFrom(-900, -400, -30, -2, -1, 0, 1, 60).map((n) => dayAfter(TODAY, n));
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const line = { quantity: fc.constantFrom(1, 2, 999), unitPrice: maybe(fc.constantFrom(0, 1 / 3)) };

/** Valid, but with no record bearing out any other. */
const contents = fc.record({
  usesPerDay: fc.constantFrom(0.001, 0.3, 7),
  stock: fc.record({
    baseQuantity: fc.constantFrom(0, 0.04, 5, 5000),
    baseDate: day,
    lastPurchaseDate: maybe(day),
  }),
  open: fc.record({ ...line, quantity: fc.nat(2), createdDate: day }),
  closed: fc.array(fc.record({ ...line, createdDate: day })),
  purchases: fc.array(fc.record({ ...line, date: day }), { maxLength: 60, size: "max" }),
  daysClosed: fc.constantFrom(0, 1, 40),
});

function fileOf({ usesPerDay, stock, open, closed, purchases, daysClosed }) {
  const ofRice = (fields) => (record, at) => ({
    id: `${at}`,
    itemId: "rice",
    ...fields,
    ...record,
  });
  return JSON.stringify({
    version: 1,
    exportedAt: "2027-01-06T12:00:00Z",
    items: [anItem({ consumptionMode: "usesPerDay", consumptionValue: usesPerDay })],
    stocks: [{ itemId: "rice", ...stock }],
    checks: [{ ...open, status: "open" }, ...closed].map(ofRice({ status: "confirmed" })),
    purchases: purchases.map(ofRice({ itemName: "Rice" })),
    shops: [],
    settings: { ...aSnapshot().settings, lastRolloverDate: dayAfter(TODAY, -daysClosed) },
  });
}

/** A lone confirmed check can pair up with a like purchase, which changes only links and numbers. */
function recordsIn(text) {
  const links = ["checkId", "sequence"];
  const file = JSON.parse(text, (field, value) => (links.includes(field) ? undefined : value));
  return { ...file, checks: new Set(file.checks) };
}

it("any backup with only the specification's fields gives its stock, however it is replayed", () =>
  fc.assert(
    fc.asyncProperty(contents, async (given) => {
      const { usesPerDay, stock, open, daysClosed } = given;
      const due = daysClosed > 0 && open.createdDate < TODAY && open.quantity > 0;
      const rolledOver = due ? confirmed(stock, () => usesPerDay, open, TODAY) : stock;
      const wanted = estimate(rolledOver, () => usesPerDay, TODAY);

      const phone = await (await aPhone().open()).restore(fileOf(given));
      const { text } = await phone.backup();
      expect(phone.estimate()).toBeCloseTo(wanted, 6);

      await phone.restore(text);
      expect(recordsIn((await phone.backup()).text)).toEqual(recordsIn(text));

      const fromTheFile = phone.history.filter(({ id }) => !phone.receiptIds().includes(id));
      await phone.actions.takeBackPurchases(fromTheFile);
      expect(phone.estimate()).toBeCloseTo(wanted, 6);
    }),
    { numRuns: 25 }
  ));
