import { StyleSheet, View } from "react-native";
import type { OverlayProps } from "./Overlay";

/** On a phone a sheet's route is already a native modal, and a second one inside it is unsafe. */
export function RouteOverlay({ onClose, children }: OverlayProps) {
  return (
    <View style={StyleSheet.absoluteFill} accessibilityViewIsModal onAccessibilityEscape={onClose}>
      {children}
    </View>
  );
}
