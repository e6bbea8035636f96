import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import { Label, type LabelProps } from "./Label";

/** Text that a screen reader speaks when it changes. An alert is also spoken when it appears. */
export function LiveLabel(props: LabelProps & { children: string }) {
  const words = props["aria-label"] ?? props.children;
  const spoken = useRef(props.role === "alert" ? "" : words);
  // Only a browser honours `aria-live` on text, and only a phone makes this announcement.
  useEffect(() => {
    if (words !== spoken.current) AccessibilityInfo.announceForAccessibility(words);
    spoken.current = words;
  }, [words]);
  return <Label aria-live="polite" {...props} />;
}
