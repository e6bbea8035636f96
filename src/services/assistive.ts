import { AccessibilityInfo } from "react-native";

export const announce = (text: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });

/** True when the shopper needs more than a few seconds to reach a button. */
export const isAssistiveInUse = (): Promise<boolean> => AccessibilityInfo.isScreenReaderEnabled();
