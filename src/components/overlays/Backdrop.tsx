import { type ReactNode, useLayoutEffect } from "react";
import {
  type GestureResponderEvent,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE, themed } from "@/theme";
import { isStrayTap } from "../controls/doubleTap";
import { Pinned } from "../controls/pinned";

interface Props {
  place: "flex-end" | "center";
  onPress: () => void;
  children: ReactNode;
}

/** Dims the screen, and keeps its child above the keyboard and below the status bar. */
export function Backdrop({ place, onPress, children }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // The view below avoids only a keyboard that opens after it has mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  function press({ nativeEvent }: GestureResponderEvent) {
    if (isStrayTap(onPress, nativeEvent)) return;
    // A number pad has no key to close it, so people tap outside. That must not lose their typing.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onPress();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={press}
      />
      <View style={[styles.stage, { justifyContent: place, marginTop: top + SPACE.xl }]}>
        {/* It may have been opened from a pinned bar, but is not in one. */}
        <Pinned value={false}>{children}</Pinned>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, minHeight: 0, alignItems: "center", pointerEvents: "box-none" },
}));
