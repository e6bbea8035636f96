import { createContext, memo, type ReactNode, useContext, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { type ComposedGesture, GestureDetector } from "react-native-gesture-handler";
import { useOwnedSwipes } from "@/components/controls/useOwnedSwipes";
import type { Slide } from "@/components/motion/slide";
import { Sliding } from "@/components/motion/Sliding";
import { usePassFocusOn } from "./browserInput";

interface Props {
  gesture: ComposedGesture;
  /** How far the pages have been dragged sideways. */
  pageDrag: Slide;
  /** Lets touches through to whatever is underneath. */
  idle: boolean;
}

const ContentContext = createContext<ReactNode>(null);
const Content = () => useContext(ContentContext);

const Frame = memo(function Frame({ gesture, pageDrag, idle }: Props) {
  const area = useRef<View>(null);
  useOwnedSwipes(area, "all");
  usePassFocusOn(area);
  return (
    <View ref={area} style={[styles.fill, idle && styles.idle]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Sliding by={pageDrag} axis="x" style={styles.fill}>
            <Content />
          </Sliding>
        </View>
      </GestureDetector>
    </View>
  );
});

/** A detector sets its gestures up again whenever it renders, so children pass it by context. */
export function SwipeArea({ children, ...frame }: Props & { children: ReactNode }) {
  return (
    <ContentContext value={children}>
      <Frame {...frame} />
    </ContentContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, idle: { pointerEvents: "none" } });
