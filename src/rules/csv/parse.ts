export interface CsvRow {
  /** Where the row starts in the file, from 1. A quoted cell may span lines. */
  line: number;
  lastLine: number;
  cells: string[];
  hasUnclosedQuote: boolean;
}

/** A spreadsheet's own limit. The last cell that is kept stands for any beyond it. */
const MAX_CELLS = 16_384;

/** Far past every field's limit. A longer cell is refused as it is, with no work spent on it. */
export const isHuge = (cell: string): boolean => cell.length > 4000;

// CR CR LF is what a CRLF file becomes when Windows converts it a second time.
const LINE_ENDS = /\r\r\n|\r\n|\r|\n/g;

function lineEndLength(text: string, at: number): number {
  if (text.startsWith("\r\r\n", at)) return 3;
  return text.startsWith("\r\n", at) ? 2 : 1;
}

function afterSpaces(text: string, from: number): number {
  let at = from;
  while (text[at] === " ") at++;
  return at;
}

function closingQuote(text: string, opening: number): number {
  let at = text.indexOf('"', opening + 1);
  while (at !== -1 && text[at + 1] === '"') at = text.indexOf('"', at + 2);
  return at;
}

/**
 * Yields rows as they are asked for. Quotes count only around a whole cell, so `12" pizza` is plain
 * text, and a quote left open spoils its own row and no other. `delimiter` is one punctuation mark
 * or a tab.
 */
export function* parseCsv(text: string, delimiter: string): Generator<CsvRow, void, void> {
  const bareCell = new RegExp(`[^\\${delimiter}\\r\\n]*`, "y");
  let at = 0;
  let line = 1;

  function endOfBareCell(from: number): number {
    bareCell.lastIndex = from;
    bareCell.test(text);
    return bareCell.lastIndex;
  }

  function readCell(row: CsvRow): string {
    const opening = afterSpaces(text, at);
    const opensQuote = text[opening] === '"';
    const closing = opensQuote ? closingQuote(text, opening) : -1;
    if (closing !== -1) {
      const end = afterSpaces(text, closing + 1);
      if (endOfBareCell(end) === end) {
        const quoted = text.slice(opening + 1, closing);
        line += quoted.match(LINE_ENDS)?.length ?? 0;
        at = end;
        return quoted.replace(/""/g, '"');
      }
    }
    const start = at;
    at = endOfBareCell(start);
    if (opensQuote && (closing === -1 || closing >= at)) row.hasUnclosedQuote = true;
    return text.slice(start, at);
  }

  while (at < text.length) {
    const row: CsvRow = { line, lastLine: line, cells: [], hasUnclosedQuote: false };
    row.cells.push(readCell(row));
    while (text[at] === delimiter) {
      at++;
      const cell = readCell(row);
      if (row.cells.length < MAX_CELLS) row.cells.push(cell);
      else if (cell) row.cells[MAX_CELLS - 1] = cell;
    }
    at += lineEndLength(text, at);
    row.lastLine = line++;
    yield row;
  }
}

export const filledCells = (cells: readonly string[]): string[] =>
  cells.filter((cell) => cell.trim());
