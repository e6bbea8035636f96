import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import type { SceneProps } from "./Scene";

/** Not `display: none`, under which a list would measure itself as empty and lose its place. */
export function Curtain({ shown, children }: SceneProps) {
  useEffect(() => (shown ? () => Keyboard.dismiss() : undefined), [shown]);
  return (
    <View
      collapsable={false}
      aria-hidden={!shown}
      style={[StyleSheet.absoluteFill, !shown && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: "none" } });
