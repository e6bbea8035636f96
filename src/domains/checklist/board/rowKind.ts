import type { ComponentType } from "react";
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
  /** A flicked row always leaves, so it does not spring back. */
  leaves: boolean;
  flick: (itemId: string, step: 1 | -1) => void;
  open: (itemId: string) => void;
}
