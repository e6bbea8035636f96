import type { RefObject } from "react";
import type { View, ViewProps } from "react-native";

export type Keys = Partial<Record<string, () => void>>;

// A phone's screen reader uses accessibility actions. Only a browser needs keys.

export const keyProps = (_keys: Keys): ViewProps => ({});

export function usePassFocusOn(_area: RefObject<View | null>): void {}
