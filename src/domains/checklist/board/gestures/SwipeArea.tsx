import { createContext, memo, type ReactNode, useContext, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { type ComposedGesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { useOwnedSwipes } from "@/components/controls/useOwnedSwipes";
import { usePassFocusOn } from "./browserInput";

interface Props {
  gesture: ComposedGesture;
  /** How far the pages have been dragged sideways. */
  pageOffset: SharedValue<number>;
  /** Lets touches through to whatever is underneath. */
  idle: boolean;
}

const ContentContext = createContext<ReactNode>(null);
const Content = () => useContext(ContentContext);

const Frame = memo(function Frame({ gesture, pageOffset, idle }: Props) {
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateX: pageOffset.get() }] }));
  const area = useRef<View>(null);
  useOwnedSwipes(area, "all");
  usePassFocusOn(area);
  return (
    <View ref={area} style={[styles.fill, idle && styles.idle]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, dragged]}>
            <Content />
          </Animated.View>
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
