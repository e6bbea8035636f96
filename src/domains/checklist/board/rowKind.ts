import type { ComponentType } from "react";
import type { ShopperState } from "@/store/state";
import type { Metrics, SectionName } from "./layout";

export interface RowProps {
  itemId: string;
  narrow: boolean;
  metrics: Metrics;
}

/** How a section's rows look, and what a flick and a tap on one do. */
export interface RowKind {
  name: SectionName;
  title: string;
  Row: ComponentType<RowProps>;
  /** The section whose flicked rows land in this one, and are brought into view. */
  fedBy?: SectionName;
  canGoUp: boolean;
  leaves?: boolean;
  /** Whether a row belongs here now. One that is about to come, or has just gone, is unseen. */
  holds?: (state: ShopperState, itemId: string) => boolean;
  /** `inRun` is true when the flick follows closely on another. */
  flick: (itemId: string, step: 1 | -1, inRun?: boolean) => void;
  open: (itemId: string) => void;
}
