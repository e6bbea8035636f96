import { useMemo } from "react";
import type { StockLine } from "@/rules/stock/overview";
import { timelineOf } from "@/rules/stock/timeline/timeline";
import { useJournal, useShopper, useToday } from "@/store";
import { LateOffer } from "../../shared/LateOffer";
import { RateTip } from "../RateTip";
import { StockChart } from "./StockChart";
import { StockTimeline } from "./StockTimeline";

/** How the estimate came about, and the reasons to doubt it. */
export function Working({ line }: { line: StockLine }) {
  const { item, stock } = line;
  const today = useToday();
  const journal = useJournal(item.id);
  const trips = useShopper((state) => state.household.trips);
  const timeline = useMemo(
    () => timelineOf({ item, stock }, journal, trips.values(), today),
    [item, stock, journal, trips, today]
  );
  const itemIds = useMemo(() => [item.id], [item.id]);
  return (
    <>
      <StockChart line={line} course={timeline.course} />
      <StockTimeline line={line} timeline={timeline} />
      <LateOffer itemIds={itemIds} />
      <RateTip item={item} />
    </>
  );
}
