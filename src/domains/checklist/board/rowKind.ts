import type { ComponentType } from "react";
import type { ShopperState } from "@/store/state";
import type { Metrics, SectionName } from "./layout";

export interface RowProps {
  itemId: string;
  narrow: boolean;
  metrics: Metrics;
}

/** How the flicked rows of another section land in this one. */
interface Feed {
  from: SectionName;
  /** The row that the latest change added, if it did. */
  justAdded: (state: ShopperState) => string | undefined;
  placeOf: (state: ShopperState, itemId: string) => { index: number; group: string };
}

/** How a section's rows look, and what a flick and a tap on one do. */
export interface RowKind {
  name: SectionName;
  title: string;
  Row: ComponentType<RowProps>;
  feed?: Feed;
  /** A row that cannot go up always leaves when it is flicked, so it does not spring back. */
  canGoUp: boolean;
  /** Whether a row belongs here now. One that is about to come, or has just gone, is unseen. */
  holds: (state: ShopperState, itemId: string) => boolean;
  /** `inRun` is true when the flick follows closely on another. */
  flick: (itemId: string, step: 1 | -1, inRun?: boolean) => void;
  open: (itemId: string) => void;
  /** A tap on the row's leading end. */
  tick?: (itemId: string) => void;
}
