import fc from "fast-check";
import { decimalMarkShownBy, readCoordinate, readNumber, writeNumber } from "../numbers";

describe("readNumber", () => {
  test.each([
    ["2,50", 2.5],
    ["2.50", 2.5],
    ["1.234,5", 1234.5],
    ["1,234.5", 1234.5],
    ["1 234,5", 1234.5],
    ["1\u00a0234.567", 1234.567],
    ["1\u202f200", 1200],
    ["1\u2019234.5", 1234.5],
    ["1'234'567", 1234567],
    ["1,23,456", 123456],
    ["1.234.567", 1234567],
    ["1234,567", 1234.567],
    [".67", 0.67],
    ["3.", 3],
    ["0,125", 0.125],
    ["007", 7],
    [" +4 ", 4],
    ["\u22121,5", -1.5],
    ["-0", 0],
    ["(0.12)", -0.12],
    ["0,12-", -0.12],
    ["1.200E+03", 1200],
    ["2,5e-1", 0.25],
    ["１２．５", 12.5],
    ["2½", 2.5],
    ["2 1/2", 2.5],
    ["1-1/2", 1.5],
    ["½", 0.5],
    ["3/4", 0.75],
    ["٢٫٥", 2.5],
    ["٢٫٧٥٠", 2.75],
    ["١٬٢٠٠", 1200],
    ["۱۲", 12],
    ["२०", 20],
    ["๑๙", 19],
    ["𝟫𝟢", 90],
  ])("reads %j as %d whatever the locale", (text, value) => {
    for (const mark of [undefined, ".", ","]) expect(readNumber(text, mark)).toEqual({ value });
  });

  test.each([
    ...["2 kg", "n/a", "1,2,3", "1 2", "1.2.3", "1,234 567", ".", "-", "0x10", "10²", "$3"],
    ...["1/0", "11/2", "1/2/2026", "1.5 1/2"],
  ])("refuses %j", (text) => expect(readNumber(text)).toEqual({ problem: "must be a number" }));

  test("names a blank and an overflow", () => {
    expect(readNumber(" ")).toEqual({ problem: "is required" });
    expect(readNumber("1e999")).toEqual({ problem: "is too large" });
  });

  test.each([
    ["1,200", "1200 or 1.2"],
    ["1.234", "1234 or 1.2340"],
    ["-2,500", "-2500 or -2.5"],
  ])("refuses %j alone, and suggests spellings that it accepts", (text, advice) => {
    expect(readNumber(text)).toEqual({ problem: `could be read two ways. Write ${advice}` });
    for (const spelling of advice.split(" or ")) {
      expect(readNumber(spelling)).toEqual({ value: Number(spelling) });
    }
  });

  test("lets the decimal mark settle a doubt", () => {
    expect(readNumber("1,200", ".")).toEqual({ value: 1200 });
    expect(readNumber("1,200", ",")).toEqual({ value: 1.2 });
    expect(readNumber("1.200", ",")).toEqual({ value: 1200 });
  });
});

test("a coordinate's lone separator is its decimal mark", () => {
  expect(readCoordinate("51,500")).toEqual({ value: 51.5 });
  expect(readCoordinate("-122.419")).toEqual({ value: -122.419 });
});

test("only an unambiguous number shows its decimal mark", () => {
  const shown = ["2,5", "2.5", "1.234.567", "1,200", "12", "n/a"].map(decimalMarkShownBy);
  expect(shown).toEqual([",", ".", ",", undefined, undefined, undefined]);
});

test("every number survives writing and reading", () => {
  const thousandths = fc.integer({ min: -999_999, max: 999_999 }).map((n) => n / 1000);
  const number = fc.oneof(thousandths, fc.double({ noNaN: true, noDefaultInfinity: true }));
  fc.assert(
    fc.property(number, fc.constantFrom(".", ","), (value, mark) => {
      expect(readNumber(writeNumber(value, mark), mark)).toEqual({ value: value + 0 });
    })
  );
});
