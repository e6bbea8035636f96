import type { Day, Household, Snapshot } from "@/rules/model";
import { todayBy } from "@/rules/model/calendar";
import type { Edit } from "@/rules/model/draft";
import { toSnapshot } from "@/rules/model/household";
import { applyToLedgers, LEDGERS, type Ledgers } from "@/rules/model/ledgers";
import type { Change } from "@/rules/model/undo";
import type { HistoryIndex } from "./historyIndex";

export interface Notice {
  message: string;
  /** An error stays until it is dismissed. */
  isError?: boolean;
  /** Kept on screen for someone using a screen reader or a keyboard. */
  held?: boolean;
  /** Whether the toast offers the current undo. */
  undoable?: boolean;
}

export interface Undo {
  message: string;
  /** Oldest first. */
  changes: readonly Change[];
  /** What can be undone next, once this has been. */
  earlier?: Undo;
}

export const undoableEdits = (undo: Undo | undefined): Edit[] =>
  undo ? [...undoableEdits(undo.earlier), ...undo.changes.flatMap(({ edits }) => edits)] : [];

export interface ShopperState {
  status: "opening" | "ready" | "unreadable";
  /** Why the data cannot be read. */
  fault?: string;
  household: Household;
  /** The date on the phone. */
  clockDay: Day;
  /** The same, except while the phone's date looks wrong. */
  today: Day;
  /** They load after Home has shown, and are changed in place. */
  ledgers: Ledgers;
  /** The ledger of purchases, in a new object whenever it has changed. */
  history: { index: HistoryIndex };
  /** The last change, for as long as nothing has come after it. */
  undo?: Undo;
  notice?: Notice;
}

/** What the app does by itself never clears an error that the shopper has yet to dismiss. */
export const standingError = ({ notice }: ShopperState) => (notice?.isError ? notice : undefined);

/** Puts the edits in the ledgers, and returns the state that shows the household they led to. */
export function showing(
  { ledgers, history, clockDay }: ShopperState,
  household: Household,
  edits: readonly Edit[]
) {
  const historyChanged = applyToLedgers(ledgers, edits).includes("purchases");
  return {
    household,
    today: todayBy(household.settings, clockDay),
    history: historyChanged ? { ...history } : history,
  };
}

/** All the data, with the ledgers oldest first. None until they have loaded. */
export function snapshotOf({ household, ledgers }: ShopperState): Snapshot | undefined {
  if (LEDGERS.some((ledger) => !ledgers[ledger].complete)) return undefined;
  return toSnapshot(household, {
    events: ledgers.events.entries.slice().reverse(),
    purchases: ledgers.purchases.entries.slice().reverse(),
    confirmedChecks: ledgers.confirmedChecks.entries.slice().reverse(),
  });
}
