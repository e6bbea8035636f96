import { useCallback, useState } from "react";
import type { LayoutChangeEvent, View } from "react-native";
import { measureNow, type Size } from "./measureNow";

/**
 * A view's size, the `onLayout` that reports it, and a `ref` for when the first paint must have it.
 * It is zero until then.
 */
export function useMeasured() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const report = useCallback(({ width, height }: Size) => {
    setSize((old) => (old.width === width && old.height === height ? old : { width, height }));
  }, []);
  const onLayout = useCallback(
    ({ nativeEvent }: LayoutChangeEvent) => report(nativeEvent.layout),
    [report]
  );
  const ref = useCallback((view: View | null) => void (view && measureNow(view, report)), [report]);
  return [size, onLayout, ref] as const;
}
