import { onceEachObject } from "../onceEach";
import { nameKey } from "../text/names";
import { Refusal } from "../work";
import { type Layout, LAYOUTS } from "./layouts";
import { type CsvRow, filledCells, isHuge, parseCsv } from "./parse";

export interface Header<Column extends string> {
  line: number;
  /** Up to the last one, so that trailing separators add nothing. */
  headings: string[];
  positions: Map<Column, number>;
  /** A column that two headings claim. */
  doubled?: Column;
}

export const NOT_CSV =
  'This file is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8" and import that file.';

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_LENGTH = 20_000;
const MAX_HEADINGS = 1000;
/** A layout lists its rarer columns after these. */
const USUAL_COLUMNS = 6;

/** A keyword without its case, spacing or punctuation: "Days per unit" is "daysperunit". */
export const keywordKey = (text: string): string =>
  nameKey(text).replace(/^#|[\s_.:*/()[\]-]/g, "");

/** A remark in brackets, as in "Quantity (packs)", or a currency, as in "Price €", may be left off. */
const bareKey = (text: string) => keywordKey(text.replace(/[([].*|\p{Sc}/gu, ""));

/** The column of each heading's key, in order of preference. */
const spellingsOf = onceEachObject(
  ({ headings }: Layout<string>) =>
    new Map(
      Object.entries(headings).flatMap(([column, others]) =>
        [column, ...others].map((heading) => [keywordKey(heading), column] as const)
      )
    )
);

function headerIn<Column extends string>({ line, cells }: CsvRow, layout: Layout<Column>) {
  const width = cells.reduce((last, cell, at) => (cell.trim() ? at + 1 : last), 0);
  const headings = cells.slice(0, Math.min(width, MAX_HEADINGS)).map((cell) => cell.trim());
  const header: Header<Column> = { line, headings, positions: new Map() };
  const keyLists = [headings.map(keywordKey), headings.map(bareKey)];

  function claim(column: Column, key: string): void {
    // An exact heading wins, which leaves "Name (German)" beside "Name" an extra column.
    const keys = keyLists.find((list) => list.includes(key));
    if (!keys || header.positions.has(column)) return;
    const at = keys.indexOf(key);
    if (at !== keys.lastIndexOf(key)) header.doubled = column;
    header.positions.set(column, at);
    for (const list of keyLists) list[at] = "";
  }

  const spellings = spellingsOf(layout) as Map<string, Column>;
  // "Price (total)" is a total, though it starts as a price.
  keyLists[0]?.forEach((key, at) => spellings.has(key) && keyLists[1]?.fill("", at, at + 1));
  spellings.forEach(claim);
  if (layout.vague) claim(layout.vague.meaning(header.positions), layout.vague.heading);
  return header;
}

const hasAll = <Column extends string>({ positions }: Header<Column>, columns: readonly Column[]) =>
  columns.every((column) => positions.has(column));

const isPlainlyHeader = <Column extends string>(header: Header<Column>, layout: Layout<Column>) =>
  header.positions.size > 1 && hasAll(header, layout.required);

const holdsANumber = (cells: readonly string[]) =>
  cells.some((cell) => /^[\s.,+-]*\d[\s\d.,/-]*$/.test(cell));

function checked<Column extends string>(header: Header<Column>): Header<Column> {
  if (!header.doubled) return header;
  throw new Refusal(
    `Line ${header.line} has two "${header.doubled}" columns. Remove or rename one.`
  );
}

/** A header comes again where two files were joined. An item called "Product" is not one. */
export function laterHeader<Column extends string>(
  row: CsvRow,
  layout: Layout<Column>,
  earlier: Header<Column>
): Header<Column> | undefined {
  const startsAlike = row.cells[0] === earlier.headings[0];
  if (row.cells.some(isHuge) || (!startsAlike && holdsANumber(row.cells))) return undefined;
  const header = headerIn(row, layout);
  const repeats = keywordKey(header.headings.join()) === keywordKey(earlier.headings.join());
  return repeats || (isPlainlyHeader(header, layout) && !holdsANumber(row.cells))
    ? checked(header)
    : undefined;
}

/** A title such as "Products" also holds a heading, so the row with the most is the header. */
function merit<Column extends string>(header: Header<Column>, layout: Layout<Column>): number {
  const found = header.positions.size;
  if (found === 0 || (found === 1 && holdsANumber(header.headings))) return 0;
  const filledShare = filledCells(header.headings).length / (MAX_HEADINGS + 1);
  return (hasAll(header, layout.required) ? MAX_HEADINGS : 0) + found + filledShare;
}

function likeliestHeader<Column extends string>(opening: string, layout: Layout<Column>) {
  const declared = /^"?sep=([,;|:~^\t])/i.exec(opening)?.[1];
  let best: { header: Header<Column>; delimiter: string; score: number } | undefined;
  for (const delimiter of declared ? [declared, ...DELIMITERS] : DELIMITERS) {
    if (delimiter !== "," && !opening.includes(delimiter)) continue;
    for (const row of parseCsv(opening, delimiter)) {
      if (filledCells(row.cells).length === 0) continue;
      const header = headerIn(row, layout);
      const score = merit(header, layout);
      if (score > (best?.score ?? 0)) best = { header, delimiter, score };
      if (isPlainlyHeader(header, layout)) break;
    }
  }
  return best;
}

const usualHeader = ({ headings }: Layout<string>) =>
  Object.keys(headings).slice(0, USUAL_COLUMNS).join(",");

function refuseOtherKind(opening: string, layout: Layout<string>): void {
  const shows = (kind: Layout<string>) => {
    const header = likeliestHeader(opening, kind)?.header;
    return header !== undefined && hasAll(header, kind.telltale);
  };
  const other = shows(layout) ? undefined : LAYOUTS.find(shows)?.kind;
  if (!other) return;
  const own = `A file of ${layout.kind} has columns such as "${usualHeader(layout)}".`;
  throw new Refusal(`This file holds ${other}. Choose "Import ${other}" for it. ${own}`);
}

/** Finds the first header, and with it the delimiter. */
export function findHeader<Column extends string>(text: string, layout: Layout<Column>) {
  const opening = text.slice(0, HEADER_SEARCH_LENGTH);
  refuseOtherKind(opening, layout);
  const best = likeliestHeader(opening, layout);
  const missing = layout.required.filter((column) => !best?.header.positions.has(column));
  if (best && missing.length === 0) return { ...best, header: checked(best.header) };

  if (opening.includes("\0")) throw new Refusal(NOT_CSV);
  const example = usualHeader(layout);
  const needed = `Only ${layout.required.join(" and ")} must be there.`;
  throw new Refusal(
    best
      ? `The header on line ${best.header.line} has no "${missing.join('" or "')}" column. ` +
          `Name the columns as in "${example}". ${needed}`
      : `This file has no header row. Add a first line that names its columns, as in "${example}". ${needed}`
  );
}
