import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Icon } from "@/components/Icon";
import { clampMagnitude, type Offset } from "@/domains/shops/map/mercator";
import { SPACE } from "@/theme";
import { PIN_SIZE, pinPlacement, type PinProps } from "./pinPlacement";

/** Shorter than the distance at which the ground pans or a form scrolls, so the pin wins. */
const DRAG_SLOP = 2;

interface Props extends PinProps {
  onDrop(offset: Offset): void;
}

export function DraggablePin({ name, offset, extent, onDrop }: Props) {
  const [held, setHeld] = useState<Offset>();
  // The pin stops at the edges, where it can still be seen and picked up again.
  const draggedTo = (travel: { translationX: number; translationY: number }): Offset => ({
    x: clampMagnitude(offset.x + travel.translationX, extent.width / 2 - SPACE.md),
    y: clampMagnitude(offset.y + travel.translationY, extent.height / 2 - SPACE.lg),
  });

  const drag = Gesture.Pan()
    .withTestId("map-pin-drag")
    .runOnJS(true)
    .minDistance(DRAG_SLOP)
    .onUpdate((travel) => setHeld(draggedTo(travel)))
    .onEnd((travel, completed) => {
      if (completed) onDrop(draggedTo(travel));
    })
    .onFinalize(() => setHeld(undefined));

  return (
    <GestureDetector gesture={drag}>
      <View
        testID="map-pin"
        accessible
        role="img"
        aria-label={`${name} on the map. Drag the pin, or type its coordinates.`}
        collapsable={false}
        style={pinPlacement(held ?? offset, extent)}
      >
        <Icon name="location" color={held ? "text" : "accent"} size={PIN_SIZE} />
      </View>
    </GestureDetector>
  );
}
