import { visitEach } from "../progress";
import { type DecimalMark, decimalMarkShownBy } from "../text/numbers";
import type { Work } from "../work";
import type { Layout } from "./layouts";
import type { Table } from "./table";

/** The figure in a cell, without a currency or a unit around it, or the point of "Rs.20". */
export const figureIn = (cell = ""): string =>
  /[(-]?[.,]?\d(?:.{0,60}\d)?\)?/.exec(cell.replace(/[a-z]\./i, ""))?.[0] ?? cell;

/** None when the file's numbers show neither mark, or both. */
export function* decimalMarkOf<Column extends string>(
  { rows, delimiter }: Table<Column>,
  { numeric }: Layout<Column>
): Work<DecimalMark | undefined> {
  const shown = new Set<DecimalMark>();
  yield* visitEach(rows, ({ cells, flaw }) => {
    for (const column of flaw ? [] : numeric) {
      const cell = cells[column] ?? "";
      if (!/[.,]/.test(cell)) continue;
      const barePoint = delimiter === "," && /^\d+\.\d+$/.test(cell);
      const mark = barePoint ? "." : decimalMarkShownBy(figureIn(cell));
      if (mark) shown.add(mark);
    }
  });
  return shown.size === 1 ? [...shown][0] : undefined;
}
