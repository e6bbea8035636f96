import fc from "fast-check";
import { writeHistoryCsv } from "../export";
import { parseCsv } from "../parse";
import { csvLine } from "../write";
import { aPurchase, finish } from "../../__tests__/support";

const cellsOf = (text) => [...parseCsv(text, ",")].map((row) => row.cells);

describe("parseCsv", () => {
  test("gives back any table that was written", () => {
    const awkward = fc.string({ unit: fc.constantFrom(...'",;\t\r\n a=é') });
    const cell = fc.oneof(awkward, fc.string({ unit: "grapheme" }));
    fc.assert(
      fc.property(fc.array(fc.array(cell, { minLength: 1 })), (table) => {
        expect(cellsOf(table.map(csvLine).join(""))).toEqual(table);
      })
    );
  });

  test.each(["\n", "\r\n", "\r", "\r\r\n"])("counts lines that end in %j, in quotes too", (end) => {
    const text = ["a", '"b', 'c"', "", "d"].join(end);
    expect([...parseCsv(text, ",")].map((row) => row.line)).toEqual([1, 2, 4, 5]);
  });

  test("takes quotes that do not wrap a cell as text", () => {
    expect(cellsOf('12" pizza,"Best" rice, "a, b" ,')).toEqual([
      ['12" pizza', '"Best" rice', "a, b", ""],
    ]);
  });

  test("lets an open quote spoil only its own row", () => {
    const rows = [...parseCsv('"Rice,1\nTea,2\n"Beans, baked",3', ",")];
    expect(rows.map((row) => row.hasUnclosedQuote)).toEqual([true, false, false]);
    expect(rows[2].cells).toEqual(["Beans, baked", "3"]);
  });
});

describe("writeHistoryCsv", () => {
  const exported = (purchases) => finish(writeHistoryCsv(purchases)).join("");

  test("writes what a spreadsheet opens, and leaves the unknown blank", () => {
    const purchases = [
      aPurchase({ itemName: "Beans, baked", quantity: 3, unitPrice: 1.1, shopName: "Café" }),
      aPurchase(),
      aPurchase({ quantity: 2, unitPrice: 0.125, total: 0.25 }),
    ];
    expect(exported(purchases).split("\r\n")).toEqual([
      "\ufeffdate,item,quantity,unitPrice,total,shop",
      '2027-01-06,"Beans, baked",3,1.10,3.30,Café',
      "2027-01-06,Rice,1,,,",
      "2027-01-06,Rice,2,0.125,0.25,",
      "",
    ]);
  });

  test.each(["=1+1", "+A", "-A", "@A", "\tA", "\rA", " =A", "007", "7-11"])(
    "keeps the name %j as text",
    (name) => {
      const [, row] = cellsOf(exported([aPurchase({ itemName: name, shopName: name })]));
      expect([row[1], row[5]]).toEqual([`'${name}`, `'${name}`]);
    }
  );

  test("writes every row of a long history", () => {
    expect(cellsOf(exported(Array(1234).fill(aPurchase())))).toHaveLength(1235);
  });
});
