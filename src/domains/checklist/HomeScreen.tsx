import { useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useMeasured } from "@/components/useMeasured";
import { useStacked, useTextScale } from "@/theme";
import { CheckFooter } from "./CheckFooter";
import { ClockNotice } from "./ClockNotice";
import { holdsBoth, metricsFor, type SectionName } from "./layout";
import { Receipt } from "./Receipt";
import { Sections } from "./Sections";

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
  const [chosen, expand] = useState<SectionName>();
  // Deferred as the low list is, so that both sections resize in one frame.
  const expanded = useDeferredValue(chosen);

  return (
    <>
      <View style={styles.body} onLayout={measureBody}>
        <ClockNotice />
        <Receipt
          brief={
            expanded !== undefined || !holdsBoth(body.height - RECEIPT_HEIGHT * scale, metrics)
          }
        />
        <View testID="home-sections" style={styles.sections} onLayout={measureArea}>
          {area.width > 0 && (
            <Sections {...area} metrics={metrics} expanded={expanded} onExpand={expand} />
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
