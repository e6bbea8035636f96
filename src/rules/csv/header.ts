import { nameKey } from "../text/names";
import { Refusal } from "../work";
import { type CsvRow, parseCsv } from "./parse";

/** The columns of one kind of file. Every kind has a `name` column. */
export interface Layout<Column extends string> {
  /** Each column, with the other headings that it goes by. */
  headings: Record<Column | "name", readonly string[]>;
  required: readonly (Column | "name")[];
  numeric: readonly Column[];
}

export interface Header<Column extends string> {
  positions: Map<Column | "name", number>;
  /** Up to the last heading, so that trailing separators add nothing. */
  width: number;
}

export const SAVE_AS_CSV = 'In your spreadsheet, save it as "CSV UTF-8" and import that file.';

const DELIMITERS = [",", ";", "\t"];
const HEADER_SEARCH_LENGTH = 20_000;

/** A keyword without its case, spacing or punctuation: "Days per unit" is "daysperunit". */
export const keywordKey = (text: string): string => nameKey(text).replace(/[\s_.:*#/-]/g, "");

/** A remark in brackets, as in "Quantity (packs)", is no part of a heading. */
const headingKey = (text: string) => keywordKey(text).replace(/[([].*/, "");

const spellings = <Column extends string>(layout: Layout<Column>, column: Column | "name") =>
  [column, ...layout.headings[column]].map(keywordKey);

function missingColumns<Column extends string>(layout: Layout<Column>) {
  const required = layout.required.map((column) => ({ column, keys: spellings(layout, column) }));
  return ({ cells }: CsvRow) => {
    const found = cells.map(headingKey);
    return required
      .filter(({ keys }) => !keys.some((key) => found.includes(key)))
      .map(({ column }) => column);
  };
}

/** Makes a test for header rows, which come again where two files were joined. */
export function headerTest<Column extends string>(layout: Layout<Column>) {
  const missingFrom = missingColumns(layout);
  // Most rows are data, and one search of the row rules them out.
  const mentionsName = new RegExp(spellings(layout, "name").join("|"));
  return (row: CsvRow) =>
    mentionsName.test(keywordKey(row.cells.join())) && missingFrom(row).length === 0;
}

/** The delimiter is the one under which some row has every required heading. */
export function findDelimiter<Column extends string>(text: string, layout: Layout<Column>): string {
  const opening = text.slice(0, HEADER_SEARCH_LENGTH);
  const declared = /^"?sep=([,;|:~^\t])/i.exec(opening)?.[1];
  const missingFrom = missingColumns(layout);
  let fewestMissing = layout.required;
  for (const delimiter of declared ? [declared, ...DELIMITERS] : DELIMITERS) {
    for (const row of parseCsv(opening, delimiter)) {
      const missing = missingFrom(row);
      if (missing.length === 0) return delimiter;
      if (missing.length < fewestMissing.length) fewestMissing = missing;
    }
  }
  const expected = `The header needs the columns ${layout.required.join(", ")}.`;
  throw new Refusal(
    fewestMissing === layout.required
      ? `This file has no header row. ${expected} ${SAVE_AS_CSV}`
      : `This file has no ${fewestMissing.map((name) => `"${name}"`).join(" or ")} column. ${expected}`
  );
}

export function readHeader<Column extends string>(row: CsvRow, layout: Layout<Column>) {
  const width = row.cells.reduce((last, cell, at) => (cell.trim() ? at + 1 : last), 0);
  const header: Header<Column> = { positions: new Map(), width };
  const exact = row.cells.map(keywordKey);
  const loose = row.cells.map(headingKey);
  for (const column of Object.keys(layout.headings) as (Column | "name")[]) {
    // The column's own heading wins, which leaves "Name (German)" beside it an extra column.
    const keys = exact.includes(keywordKey(column)) ? exact : loose;
    const key = spellings(layout, column).find((spelling) => keys.includes(spelling));
    if (key === undefined) continue;
    if (keys.indexOf(key) !== keys.lastIndexOf(key)) {
      throw new Refusal(`Line ${row.line} has two "${column}" columns. Remove or rename one.`);
    }
    header.positions.set(column, keys.indexOf(key));
  }
  return header;
}
