import type { TextInputProps } from "react-native";

/** Gives a field a Next key that leaves the keyboard up. iOS puts it on a bar over a number pad. */
export const NEXT_KEY = {
  enterKeyHint: "next",
  // React Native Web does not read `submitBehavior`, which replaces this on a phone.
  blurOnSubmit: false,
} satisfies TextInputProps;
