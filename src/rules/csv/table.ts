import { fileText } from "../text/fileText";
import { MAX_CSV_BYTES, MAX_CSV_ROWS } from "../model/limits";
import { counted } from "../text/wording";
import { Refusal, type Work } from "../work";
import {
  findDelimiter,
  type Header,
  headerTest,
  type Layout,
  readHeader,
  SAVE_AS_CSV,
} from "./header";
import { type CsvRow, parseCsv } from "./parse";

export interface TableRow<Column extends string> {
  line: number;
  /** Trimmed. A blank cell is absent. */
  cells: Partial<Record<Column | "name", string>>;
  /** Why the cells cannot be matched to their columns. */
  flaw?: string;
}

const LINES_PER_PAUSE = 200;

function flawOf({ cells, hasUnclosedQuote }: CsvRow, width: number): string | undefined {
  if (hasUnclosedQuote) return "has a quote that is never closed";
  return cells.slice(width).some((cell) => cell.trim())
    ? "has more cells than the header. Put quotes around a cell that holds the separator"
    : undefined;
}

/**
 * Colour codes, control characters and zero-width spaces would make a second "Rice" that looks
 * like the first. Joiners stay, since emoji and some scripts are spelled with them.
 */
const INVISIBLE = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\ufeff]/g;

function underHeader<Column extends string>(row: CsvRow, { positions, width }: Header<Column>) {
  const named: TableRow<Column> = { line: row.line, cells: {}, flaw: flawOf(row, width) };
  positions.forEach((position, column) => {
    const cell = row.cells[position]?.replace(INVISIBLE, "").trim();
    if (cell) named.cells[column] = cell;
  });
  return named;
}

/** A table copied from a chat or a wiki comes between two lines of backticks. */
const COMMENT = /^(# |```)/;

function isBlankOrComment({ cells }: CsvRow): boolean {
  const [first, second] = cells.filter((cell) => cell.trim());
  return first === undefined || (second === undefined && COMMENT.test(first));
}

/** As in ",,,days,,packs". */
const isUnitsRow = <Column extends string>({ cells }: TableRow<Column>, layout: Layout<Column>) =>
  cells.name === undefined &&
  layout.numeric.some((column) => cells[column]) &&
  !/\d/.test(Object.values(cells).join());

/** Finds the table in a file as people save it, and returns the rows that hold data. */
export function* readTable<Column extends string>(
  bytes: Uint8Array,
  layout: Layout<Column>
): Work<{ rows: TableRow<Column>[]; delimiter: string }> {
  const advice = `This file is not UTF-8 text. ${SAVE_AS_CSV}`;
  const text = fileText(bytes, MAX_CSV_BYTES, advice).normalize("NFC");
  const delimiter = findDelimiter(text, layout);
  const isHeader = headerTest(layout);
  const rows: TableRow<Column>[] = [];
  let header: Header<Column> | undefined;
  let parsed = 0;
  let belowHeader = 0;

  for (const row of parseCsv(text, delimiter)) {
    if (++parsed % LINES_PER_PAUSE === 0) yield rows.length / MAX_CSV_ROWS;
    if (isBlankOrComment(row)) continue;
    if (header && ++belowHeader > MAX_CSV_ROWS) {
      throw new Refusal(`This file has more than ${counted(MAX_CSV_ROWS, "row")}. Split it up.`);
    }
    if (isHeader(row)) header = readHeader(row, layout);
    else if (header) {
      const named = underHeader(row, header);
      if (rows.length > 0 || !isUnitsRow(named, layout)) rows.push(named);
    }
  }
  if (rows.length === 0) throw new Refusal("This file has no rows below its header.");
  return { rows, delimiter };
}
