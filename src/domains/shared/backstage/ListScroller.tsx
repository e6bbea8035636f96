import { type Ref, useContext, useLayoutEffect } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { LayOutContext, StageContext } from "@/components/layout/stage";

/** For a list that measures itself after each render, even in a hidden scene. */
export function ListScroller({ onScroll, ...rest }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const stage = useContext(StageContext);
  const layOut = useContext(LayOutContext);
  useLayoutEffect(() => layOut());
  // A scroll that ends after its scene has gone reports the top of the list.
  return <ScrollView {...rest} onScroll={(event) => stage.getState() && onScroll?.(event)} />;
}
