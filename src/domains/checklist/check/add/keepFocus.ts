import type { ViewProps } from "react-native";

/** On a phone, a tap on a row leaves the keyboard's field alone anyway. */
export const KEEP_FOCUS: ViewProps = {};
