import type { PurchaseCheck } from "@/rules/model";
import type { EditOf } from "@/rules/model/draft";
import type { Undo } from "../state";

const LINE_THAT_WAS = {
  added: ({ before, after }) => (before ? undefined : after),
  removed: ({ before, after }) => (after ? undefined : before),
  stepped: ({ before, after }) =>
    before && before.quantity !== after?.quantity ? after : undefined,
} satisfies Record<string, (edit: EditOf<"checks">) => PurchaseCheck | undefined>;

/** The lines that the undo on offer would put right, provided that this is all that befell them. */
export function undoableLines(
  undo: Undo | undefined,
  what: keyof typeof LINE_THAT_WAS
): PurchaseCheck[] {
  const lines: PurchaseCheck[] = [];
  for (const { edits } of undo?.changes ?? []) {
    const [edit, ...others] = edits;
    const line = edit?.collection === "checks" && LINE_THAT_WAS[what](edit);
    // A one-off goes along with its line.
    const oneOff = others.some((other) => other.collection === "items" && other.before?.oneOff);
    if (!line || (others.length > 0 && !oneOff)) return [];
    lines.push(line);
  }
  return lines;
}
