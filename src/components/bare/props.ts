import type { AccessibilityProps, TextProps, ViewProps } from "react-native";

type Spoken = Extract<
  keyof AccessibilityProps,
  `aria-${string}` | "role" | "accessible" | "accessibilityHint" | `${string}LargeContent${string}`
>;

/** A bare element is never measured and takes no gesture. What does either is a `View`. */
export type BareProps = Pick<ViewProps, Spoken | "testID" | "children">;

export type BoxProps = BareProps & Pick<ViewProps, "style">;

export type WordsProps = BareProps &
  Pick<
    TextProps,
    | "style"
    | "numberOfLines"
    | "maxFontSizeMultiplier"
    | "allowFontScaling"
    | "adjustsFontSizeToFit"
  >;
