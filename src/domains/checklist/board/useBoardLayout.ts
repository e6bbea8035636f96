import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useMeasured } from "@/components/layout/useMeasured";
import { useStacked, useTextScale } from "@/theme";
import {
  holdsBoth,
  keepsOtherBar,
  metricsFor,
  type Needs,
  type Placement,
  rowsIn,
  type SectionName,
  shareHeight,
} from "./layout";

/** The section that the shopper has expanded, until its last row has gone. */
function useExpanded(needs: Needs) {
  const [expanded, setExpanded] = useState<SectionName>();
  const filled = expanded && needs[expanded] > 0 ? expanded : undefined;
  const [wasFilled, setWasFilled] = useState(filled);
  if (filled !== wasFilled) {
    setWasFilled(filled);
    if (wasFilled === expanded) setExpanded(undefined);
  }
  return [expanded, setExpanded] as const;
}

/** Shares the area that `measure` is given between the two sections. */
export function useBoardLayout(needs: Needs) {
  const scale = useTextScale();
  const stacked = useStacked();
  const windowHeight = useWindowDimensions().height;
  const metrics = useMemo(
    () => metricsFor(scale, stacked, windowHeight),
    [scale, stacked, windowHeight]
  );
  const [{ width, height }, measure, areaRef] = useMeasured();
  const [expanded, onExpand] = useExpanded(needs);

  const roomForBoth = holdsBoth(height, metrics);
  const likelier = needs.low === 0 && needs.check > 0 ? "check" : "low";
  const only = expanded ?? (roomForBoth ? undefined : likelier);
  const share = shareHeight(height, metrics, needs, only);
  const afterFlick = { ...needs, low: Math.max(0, needs.low - 1), check: needs.check + 1 };

  const place = (name: SectionName, nextHeight?: number): Placement => ({
    ...share[name],
    rows: rowsIn(share[name].height, metrics),
    width,
    nextHeight,
    fills: name === (only ?? "check"),
    metrics,
    expanded: only === name,
    roomForBoth,
    onExpand,
  });

  return {
    measure,
    areaRef,
    metrics,
    expanded,
    low: !only || keepsOtherBar(height, metrics, only) ? place("low") : undefined,
    // A flicked row is painted where it will end up, and the check then grows or turns under it.
    check: place(
      "check",
      only ? undefined : shareHeight(height, metrics, afterFlick, only).check.height
    ),
  };
}
