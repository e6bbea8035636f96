import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { MOTION } from "@/theme";

/** The browser's own transitions, which Reanimated would set up again on every render. */
export function Glide({ style, ...rest }: ViewProps) {
  const moves = !useReducedMotion();
  return <View style={[moves && motion.glide, style]} {...rest} />;
}

const motion = StyleSheet.create({
  glide: {
    transitionProperty: "transform",
    transitionDuration: `${MOTION.quick}ms`,
    transitionTimingFunction: "ease-out",
  } as ViewStyle,
});
