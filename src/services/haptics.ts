import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { Platform } from "react-native";

function play(feedback: () => Promise<void>): void {
  // Chromium logs an error for a vibration before the first tap, and a flick is not a tap.
  if (Platform.OS !== "web") feedback().catch(() => undefined);
}

export const haptics = {
  flick: () => play(() => impactAsync(ImpactFeedbackStyle.Light)),
  tick: () => play(() => impactAsync(ImpactFeedbackStyle.Medium)),
  success: () => play(() => notificationAsync(NotificationFeedbackType.Success)),
  warning: () => play(() => notificationAsync(NotificationFeedbackType.Warning)),
};
