import { planItemImport } from "../items";
import { MAX_CSV_BYTES, MAX_CSV_ROWS } from "../../model/limits";
import { Refusal } from "../../work";
import { TODAY } from "../../__tests__/support";
import { guessedDetails } from "../../starter/guess";
import { sampleFile } from "../samples";
import { applied, empty, example, fixture, planned } from "./support";

const HEADER = "name,category,mode,value,unit,quantity";

const planOf = (file, household) => planned(planItemImport, file, household);

function imported(file) {
  const plan = planOf(file);
  const { items, stocks } = applied(plan, empty).household;
  const rows = [...items.values()].map(({ id, createdAt, updatedAt, ...details }) => ({
    ...details,
    quantity: stocks.get(id).baseQuantity,
  }));
  return { rows, skipped: plan.skipped };
}

test("the example file imports whole", () => {
  const { rows, skipped } = imported(example("items"));
  expect([rows.length, skipped]).toEqual([12, []]);
  expect(rows[8]).toEqual({
    name: "Shampoo",
    category: "Bathroom",
    consumptionMode: "usesPerDay",
    consumptionValue: 2,
    usesPerUnit: 60,
    unitLabel: "bottle",
    active: true,
    quantity: 0.25,
  });
});

describe("a file as people save it", () => {
  const muesli = "Müsli,Food,daysPerUnit,7.5,box,2";
  const litter = "Cat litter,,usesPerDay,65,g,1500";
  const clean = [HEADER, muesli, litter].join("\n");
  const semicolons = clean.replaceAll(",", ";").replace("7.5", "7,5");

  test.each([
    ["a byte-order mark and CRLF", `\ufeff${clean.replaceAll("\n", "\r\n")}\r\n`],
    ["tabs", clean.replaceAll(",", "\t")],
    ["semicolons and decimal commas", semicolons],
    ["grouping that another number explains", semicolons.replace("1500", "1.500")],
    ["grouping in quotes", clean.replace("1500", '"1,500"')],
    ["three decimals among commas", clean.replace("7.5", "7.500")],
    ["an exponent", clean.replace("1500", "1.5E+03")],
    ["a sep= line", `sep=|\n${clean.replaceAll(",", "|")}`],
    ["titles and comments", `"Pantry, 2027\n# name: ours\n,,\n${clean}\n# the end`],
    ["a title that is also a heading", `Products,,\nName:,Our pantry\n${clean}`],
    ["a Markdown table", `${clean.replace("\n", "\n---,:---:\n").replace(/^|,|$/gm, " | ")}`],
    ["a code fence", `\`\`\`csv\n${clean}\n\`\`\``],
    ["empty rows", `${HEADER}\n\n${muesli}\n,,,,,\n${litter}\n \n`],
    ["spaces and quotes", clean.replace(/[^,\n]+/g, ' " $& " ')],
    ["other headings", clean.replace(HEADER, "Item name,CATEGORY,Mode:,value*,Unit,Qty (now)")],
    ["a mode in words", clean.replace("daysPerUnit", "Days per unit")],
    ["extra columns", clean.replace(/^/gm, "Name (German),").replace(/$/gm, ",x,")],
    ["decomposed accents", clean.normalize("NFD")],
    ["padding of NULs", clean.replace(/Müsli|1500/g, "$& \0\0")],
    ["a soft hyphen and a zero-width space", clean.replace("litter", "lit\u00adter\u200b")],
    ["terminal colour codes", clean.replace("Müsli", "\x1b[1;32m$&\x1b[0m")],
    ["a units row", `${HEADER}\n,,,days,,packs\n${muesli}\n${litter}`],
    ["a totals row", `${clean}\nTotal,,,72.5,,1502`],
    [
      "a second header in another order",
      `${HEADER}\n${muesli}\n\ufeffquantity,unit,value,mode,name\n1500,g,65,usesPerDay,Cat litter`,
    ],
  ])("reads the same with %s", (_, file) => {
    expect(imported(file)).toEqual({ rows: imported(clean).rows, skipped: [] });
    expect(imported(file).rows.map((row) => row.quantity)).toEqual([2, 1500]);
  });

  test("keeps the joiner inside an emoji", () => {
    const name = "Spices 👩\u200d🍳";
    expect(imported(`${HEADER}\n${name},,daysPerUnit,3,,1`).rows).toMatchObject([{ name }]);
  });

  test("keeps items that only look like totals or comments", () => {
    const { rows } = imported(`${HEADER}\n# 2 pencils,,daysPerUnit,3,,1\nTotal,,daysPerUnit,3,,1`);
    expect(rows.map((row) => row.name)).toEqual(["# 2 pencils", "Total"]);
  });
});

test.each([
  ["Salt,,daysPerUnit,-1,box,1", "value", "must be more than 0"],
  ["Salt,,daysPerUnit,2 kg,box,1", "value", "must be a number"],
  ["Salt,,daysPerUnit,,box,1", "value", "is required for a new item"],
  ["Salt,,,1,box,1", "mode", "is required for a new item"],
  ["Salt,,weekly,1,box,1", "mode", "must be daysPerUnit or usesPerDay"],
  ['Salt,,daysPerUnit,1,g,"1,200"', "quantity", "could be read two ways. Write 1200 or 1.2"],
  ['Salt,,daysPerUnit,"7,5",g,1.200', "quantity", "could be read two ways"],
  [",,daysPerUnit,1,box,1", "name", "is required"],
  [`${"x".repeat(61)},,daysPerUnit,1,box,1`, "name", "must be at most 60 characters"],
  [" RICE,,daysPerUnit,1,box,1", "name", "is already on line 2"],
  ["Beans, baked,,daysPerUnit,4,can,6", undefined, "has more cells than the header"],
  ['"Salt,,daysPerUnit,1,box,1', undefined, "has a quote that is never closed"],
])("the row %s is skipped and reported, and the others are imported", (row, column, cause) => {
  const file = `${HEADER}\nRice,,daysPerUnit,10,bag,1\n\n${row}\nSoap,,daysPerUnit,30,bar,`;
  const { rows, skipped } = imported(file);
  expect(rows.map(({ name }) => name)).toEqual(["Rice", "Soap"]);
  const name = row.split(",")[0].trim();
  expect(skipped).toEqual([{ line: 4, name, column, cause: expect.stringContaining(cause) }]);
});

test.each([
  ['save it as "CSV UTF-8"', fixture("windows-1252")],
  ['save it as "CSV UTF-8"', "PK\u0003\u0004\u0014\u0000[Content_Types].xml"],
  ['save it as "CSV UTF-8"', Buffer.from(`${HEADER}\nРис,,daysPerUnit,7,box,2`, "utf16le")],
  ["no header row", ""],
  ['line 1 has no "name" column', "mode,value\ndaysPerUnit,3"],
  ['Choose "Import shops"', sampleFile("shops", TODAY)],
  ['Choose "Import history"', sampleFile("history", TODAY)],
  ['two "value" columns', "name,mode,value,Value\nRice,daysPerUnit,1,2"],
  ["no rows below its header", HEADER],
  ["limit of 5 MB", Buffer.alloc(MAX_CSV_BYTES + 1)],
  ["more than 20,000 rows", HEADER + "\nx".repeat(MAX_CSV_ROWS + 1)],
])("a whole file is refused with: %s", (message, file) => {
  expect(() => planOf(file)).toThrow(Refusal);
  expect(() => planOf(file)).toThrow(message);
});

test("a file at the row limit is read", () => {
  expect(planOf(HEADER + "\nx".repeat(MAX_CSV_ROWS)).skipped).toHaveLength(MAX_CSV_ROWS);
});

test.each([
  ["excel-utf8", { Rice: [10, 1], "Beans, baked": [4, 6] }, []],
  ["semicolons-title", { Müsli: [7.5, 2] }, []],
  ["bad-rows", { Rice: [10, 1], Soap: [30, 0.5] }, ["3 Salt value", "4 Beans ", "5 Tea mode"]],
  [
    "digits-and-fractions",
    { Flour: [14, 1.5], Sugar: [30, 0.5], Dates: [10, 3], Ghee: [20, 1] },
    [],
  ],
  ["apostrophe", { "Baker's yeast": [30, 1] }, ["3 Baker’s yeast name"]],
])("%s.csv gives the rates and stocks %j, and skips %j", (file, items, faults) => {
  const { rows, skipped } = imported(fixture(file));
  expect(rows.map((row) => [row.name, [row.consumptionValue, row.quantity]])).toEqual(
    Object.entries(items)
  );
  expect(skipped.map(({ line, name, column }) => [line, name, column].join(" "))).toEqual(faults);
});

test("a file with no header is told which to add, and nothing about encodings", () => {
  expect(() => planOf(fixture("no-header"))).toThrow(
    new Refusal(
      `This file has no header row. Add a first line that names its columns, as in "${HEADER}". Only name must be there.`
    )
  );
});

describe("a file with no rate columns", () => {
  test("gets guessed rates, and the preview says so", () => {
    expect(imported(fixture("pantry-no-rates")).rows).toEqual([
      { ...guessedDetails("Lentils"), quantity: 2 },
      expect.objectContaining({ name: "Mustard", unitLabel: "jar", quantity: 1 }),
      { ...guessedDetails("Bin bags"), quantity: 0 },
    ]);
    expect(planOf(fixture("pantry-no-rates"))).toMatchObject({
      warnings: [expect.stringContaining("guessed rates")],
      remarks: ['Reads "Product" as name, "Qty" as quantity.', 'Leaves out "Where".'],
    });
  });

  test("does not give a box of eggs the rate of one egg", () => {
    expect(imported("item,unit\nEggs,box").rows).toMatchObject([{ consumptionValue: 7 }]);
  });

  test("passes over subtotals, and points out what may be a heading", () => {
    const file = "Item,Units,Notes\nFRIDGE,,\nMilk,2,\nEggs,6,\nSubtotal,8,\nRice,1,\nTotal,9,";
    expect(imported(file).rows.map(({ quantity }) => quantity)).toEqual([0, 2, 6, 1]);
    expect(planOf(file).warnings[1]).toContain('Line 2 holds only "FRIDGE"');
  });

  test("may be a bare list, whose names can be headings too", () => {
    const { rows } = imported("Our cupboard\nName\nRice\nProduct\n7UP");
    expect(rows.map(({ name }) => name)).toEqual(["Rice", "Product", "7UP"]);
  });
});

test("uses a day with no uses per unit is pointed out", () => {
  const { warnings } = planOf(`${HEADER}\nShampoo,Bath,usesPerDay,2,bottle,1`);
  expect(warnings).toEqual([
    expect.stringContaining(
      "Shampoo on line 2 has no usesPerUnit, so it goes through 2 bottles a day"
    ),
  ]);
  expect(planOf(sampleFile("items", TODAY))).toMatchObject({ added: 3, warnings: [], remarks: [] });
});

test("a first row with no name and no digits is reported, not taken for units", () => {
  const { skipped } = planOf(`${HEADER}\n,Pantry,daysPerUnit,ten,bag,one\nRice,,daysPerUnit,9,,`);
  expect(skipped).toEqual([{ line: 2, name: "", column: "name", cause: "is required" }]);
});

test("a name of 240,000 accents is refused, and only its start is shown", () => {
  const name = `a${"\u0301\u0316".repeat(120_000)}`;
  const { added, skipped } = planOf(`name\n${name}\nRice`);
  expect(skipped).toMatchObject([{ line: 2, cause: "must be at most 60 characters" }]);
  expect([added, skipped[0].name.length]).toEqual([1, 21]);
});
