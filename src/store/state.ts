import type { Day, Household } from "@/rules/model";
import type { Ledgers } from "@/rules/model/ledgers";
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
}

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
