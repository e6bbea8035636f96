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
  canGoUp: boolean;
  flick: (itemId: string, step: 1 | -1) => void;
  open: (itemId: string) => void;
}
