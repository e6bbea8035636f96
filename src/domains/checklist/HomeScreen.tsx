import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useMeasured } from "@/components/layout/useMeasured";
import { useStacked, useTextScale } from "@/theme";
import { CheckFooter } from "./check/CheckFooter";
import { CheckSection } from "./check/CheckSection";
import { HomeNotice } from "./notices/HomeNotice";
import {
  holdsBoth,
  landingOf,
  metricsFor,
  type Placement,
  type SectionName,
  shareRows,
} from "./board/layout";
import { LowSection } from "./low/LowSection";
import { useLowList } from "./low/useLowList";
import { useSteadyOrder } from "./check/useSteadyOrder";

/** About what the full receipt takes at normal text size. */
const RECEIPT_HEIGHT = 190;

/** Never scrolls vertically: that axis belongs to flicks. */
export function HomeScreen() {
  const scale = useTextScale();
  const stacked = useStacked();
  const windowHeight = useWindowDimensions().height;
  const metrics = useMemo(
    () => metricsFor(scale, stacked, windowHeight),
    [scale, stacked, windowHeight]
  );
  const [body, measureBody] = useMeasured();
  const [area, measureArea] = useMeasured();
  const [expanded, setExpanded] = useState<SectionName>();
  const low = useLowList();
  const checkIds = useSteadyOrder();
  const counts = { low: low.ids.length, check: checkIds.length };

  const roomForBoth = holdsBoth(area.height, metrics);
  const likelier = counts.low === 0 && counts.check > 0 ? "check" : "low";
  const only = expanded ?? (roomForBoth ? undefined : likelier);
  const rows = shareRows(area.height, metrics, counts, only);

  const place = (name: SectionName): Placement => ({
    rows: rows[name],
    width: area.width,
    fills: name === (only ?? "check"),
    metrics,
    expanded: only === name,
    roomForBoth,
    onExpand: setExpanded,
  });

  return (
    <>
      <View style={styles.body} onLayout={measureBody}>
        <HomeNotice
          brief={
            expanded !== undefined || !holdsBoth(body.height - RECEIPT_HEIGHT * scale, metrics)
          }
        />
        <View testID="home-sections" style={styles.sections} onLayout={measureArea}>
          {area.width > 0 && (
            <>
              <LowSection list={low} {...place("low")} />
              <CheckSection
                ids={checkIds}
                {...landingOf(area.height, metrics, counts, only)}
                {...place("check")}
              />
            </>
          )}
        </View>
      </View>
      <CheckFooter />
    </>
  );
}

const styles = StyleSheet.create({
  // Clips the neighbouring pages at the sides.
  body: { flex: 1, overflow: "hidden" },
  sections: { flex: 1 },
});
