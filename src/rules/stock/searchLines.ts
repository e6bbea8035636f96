import { searchByName } from "../text/search";
import type { StockLine } from "./overview";

export function searchLines(lines: readonly StockLine[], query: string): readonly StockLine[] {
  if (query === "") return lines;
  const lineOf = new Map(lines.map((line) => [line.item, line]));
  return searchByName([...lineOf.keys()], query).flatMap((item) => lineOf.get(item) ?? []);
}
