import type { Day, Household } from "@/rules/model";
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
  /** Offers to correct this item's stock, or with an empty id to open the Stock tab. */
  correctItemId?: string;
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
  today: Day;
  /** A new object whenever the index has changed. */
  history: { index: HistoryIndex };
  /** The last change, for as long as nothing has come after it. */
  undo?: Undo;
  notice?: Notice;
}
