import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useMeasured } from "@/components/layout/useMeasured";
import { SPACE, useTextScale } from "@/theme";
import { NoticeToast } from "../shared/NoticeToast";
import { holdsBoth, isNarrow, leastHeight } from "./board/layout";
import { useBoardLayout } from "./board/useBoardLayout";
import { CheckNote } from "./check/CheckNote";
import { CheckSection } from "./check/CheckSection";
import { CheckFooter } from "./check/footer/CheckFooter";
import { FlickHint } from "./check/footer/FlickHint";
import { StayAwake } from "./check/StayAwake";
import { useCheckList, useSteadyChecks } from "./check/useCheckList";
import { LowSection } from "./low/LowSection";
import { useLowList } from "./low/useLowList";
import { HomeNotice } from "./notices/HomeNotice";

/** About what the tallest notice takes in full, at normal text size. */
const NOTICE_HEIGHT = 190;
/**
 * The toast has a strip of its own, so that it covers no row. The check's note moves there when its
 * section cannot spare the height. When even one row does not fit, the strip gives way.
 */
const STRIP_HEIGHT = 48;
/** A toast over the note leaves its link free, so that the link never takes the place of Undo. */
const NOTE_LINK_WIDTH = 120;

/** Never scrolls vertically: that axis belongs to flicks. */
export const HomeScreen = memo(function HomeScreen() {
  const scale = useTextScale();
  const [body, measureBody, bodyRef] = useMeasured();
  const lowList = useLowList();
  const steady = useSteadyChecks();
  const { measure, areaRef, metrics, expanded, low, check } = useBoardLayout({
    low: lowList.ids.length,
    check: steady.state.household.checks.size,
    lowNote: lowList.hasNote,
  });
  const checkList = useCheckList(steady, check);
  const overNote = !check.noted && checkList.count > 0 && !metrics.stacked;
  const roomy = holdsBoth(body.height - STRIP_HEIGHT - NOTICE_HEIGHT * scale, metrics);

  return (
    <>
      <View ref={bodyRef} style={styles.body} onLayout={measureBody}>
        <HomeNotice brief={expanded !== undefined || !roomy} />
        <View
          ref={areaRef}
          testID="home-sections"
          style={[styles.sections, { flexBasis: leastHeight(metrics) }]}
          onLayout={measure}
        >
          {check.width > 0 && (
            <>
              {low && <LowSection list={lowList} {...low} />}
              <CheckSection list={checkList} {...check} />
            </>
          )}
        </View>
        <View style={styles.strip}>
          {check.width > 0 && (check.noted ? <FlickHint /> : <CheckNote list={checkList} />)}
        </View>
        <NoticeToast
          style={overNote ? { ...styles.toast, right: NOTE_LINK_WIDTH * scale } : styles.toast}
          errorStyle={styles.toast}
        />
      </View>
      <CheckFooter ids={checkList.ids} narrow={isNarrow(check)} />
      {check.expanded && <StayAwake />}
    </>
  );
});

const styles = StyleSheet.create({
  // Clips the neighbouring pages at the sides.
  body: { flex: 1, overflow: "hidden" },
  sections: { flexGrow: 1 },
  strip: { flexBasis: STRIP_HEIGHT, flexShrink: 1, overflow: "hidden", justifyContent: "center" },
  toast: { position: "absolute", left: SPACE.md, right: SPACE.md, bottom: SPACE.xs },
});
