import { MAX_CSV_BYTES, MAX_CSV_ROWS, MAX_NAME_LENGTH } from "../model/limits";
import { fileText } from "../text/fileText";
import { normalised } from "../text/names";
import { counted } from "../text/wording";
import { Refusal, type Work } from "../work";
import { findHeader, type Header, keywordKey, laterHeader, NOT_CSV } from "./header";
import type { Layout } from "./layouts";
import { type CsvRow, filledCells, isHuge, parseCsv } from "./parse";

export interface TableRow<Column extends string> {
  line: number;
  header: Header<Column>;
  /** Trimmed. A blank cell is absent. */
  cells: Partial<Record<Column, string>>;
  /** Why the cells cannot be matched to their columns. */
  flaw?: string;
  /** "note runs from line 2 to line 4". A stray quote makes such a cell swallow other rows. */
  overrun?: string;
  /** Only one cell is filled, of three or more. */
  lone: boolean;
}

export interface Table<Column extends string> {
  rows: TableRow<Column>[];
  delimiter: string;
  /** How the headings were taken, where that is not plain. */
  remarks: string[];
}

const LINES_PER_PAUSE = 200;
const HEADINGS_NAMED = 8;

/** A cell's text, cut to what a message has room for. */
export const excerpt = (text: string): string =>
  text.length > 2 * MAX_NAME_LENGTH ? `${[...text.slice(0, 40)].slice(0, 20).join("")}…` : text;

function flawOf({ cells, hasUnclosedQuote }: CsvRow, width: number): string | undefined {
  if (hasUnclosedQuote) return "has a quote that is never closed";
  return cells.slice(width).some((cell) => cell.trim())
    ? "has more cells than the header. Put quotes around a cell that holds the separator"
    : undefined;
}

function overrunOf({ cells, line, lastLine }: CsvRow, headings: readonly string[]) {
  if (lastLine === line) return undefined;
  const heading = headings[cells.findIndex((cell) => /[\r\n]/.test(cell))];
  return `${excerpt(heading?.toLowerCase() || "row")} runs from line ${line} to line ${lastLine}`;
}

/**
 * Colour codes, control characters and zero-width spaces would make a second "Rice" that looks
 * like the first. Joiners stay, since emoji and some scripts are spelled with them.
 */
const INVISIBLE =
  /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

function underHeader<Column extends string>(row: CsvRow, header: Header<Column>) {
  const named: TableRow<Column> = {
    line: row.line,
    header,
    cells: {},
    flaw: flawOf(row, header.headings.length),
    overrun: overrunOf(row, header.headings),
    lone: header.headings.length > 2 && filledCells(row.cells).length === 1,
  };
  header.positions.forEach((position, column) => {
    const cell = row.cells[position]?.trim();
    if (cell) named.cells[column] = isHuge(cell) ? cell : normalised(cell, "NFC");
  });
  return named;
}

/** A table copied from a chat or a wiki comes between lines of backticks, with a rule of dashes. */
const COMMENT = /^(# |```)/;
const RULE = /^\s*:?[-=_+]{3,}:?\s*$/;

function holdsNoData({ cells }: CsvRow): boolean {
  const filled = filledCells(cells);
  return (
    filled.every((cell) => RULE.test(cell)) || (filled.length === 1 && COMMENT.test(filled.join()))
  );
}

function remarksOn<Column extends string>({ headings, positions }: Header<Column>): string[] {
  const quoted = (heading = "") => `"${excerpt(heading)}"`;
  const read = [...positions.values()];
  const renamed = [...positions]
    .filter(([column, at]) => !keywordKey(headings[at] ?? "").includes(keywordKey(column)))
    .map(([column, at]) => `${quoted(headings[at])} as ${column}`);
  const unread = filledCells(headings.filter((_, at) => !read.includes(at))).map(quoted);
  if (unread.length > HEADINGS_NAMED) unread.splice(HEADINGS_NAMED, Infinity, "and more");
  return [
    ...(renamed.length > 0 ? [`Reads ${renamed.join(", ")}.`] : []),
    ...(unread.length > 0 ? [`Leaves out ${unread.join(", ")}.`] : []),
  ];
}

/** Finds the table in a file as people save it, and returns the rows that hold data. */
export function* readTable<Column extends string>(
  bytes: Uint8Array,
  layout: Layout<Column>
): Work<Table<Column>> {
  const raw = fileText(bytes, MAX_CSV_BYTES, NOT_CSV);
  const first = findHeader(raw, layout);
  const rows: TableRow<Column>[] = [];
  let { header } = first;
  let parsed = 0;
  let belowHeader = 0;

  for (const row of parseCsv(raw.replace(INVISIBLE, ""), first.delimiter)) {
    if (++parsed % LINES_PER_PAUSE === 0) yield rows.length / MAX_CSV_ROWS;
    if (row.line <= header.line || holdsNoData(row)) continue;
    if (++belowHeader > MAX_CSV_ROWS) {
      throw new Refusal(`This file has more than ${counted(MAX_CSV_ROWS, "row")}. Split it up.`);
    }
    const next = laterHeader(row, layout, header);
    if (next) header = next;
    else rows.push(underHeader(row, header));
  }
  if (rows.length === 0) throw new Refusal("This file has no rows below its header.");
  return { rows, delimiter: first.delimiter, remarks: remarksOn(first.header) };
}
