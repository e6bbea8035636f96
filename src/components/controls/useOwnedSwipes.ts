import { type RefObject } from "react";
import type { View } from "react-native";

/** A phone's gesture system needs no help. */
export function useOwnedSwipes(_area: RefObject<View | null>, _which: "all" | "sideways"): void {}
