import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's size, zero until its first layout, and the `onLayout` that reports it. */
export function useMeasured() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    setSize((old) => (old.width === width && old.height === height ? old : { width, height }));
  }, []);
  return [size, onLayout] as const;
}
