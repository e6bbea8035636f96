import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { offsetOf, placeAt, placesInView } from "@/domains/shops/map/mercator";
import { SIZE } from "@/theme";
import { DraggablePin } from "./DraggablePin";
import { GroundGrid } from "./GroundGrid";
import { MapButton } from "./MapButton";
import type { GroundProps } from "./mapProps";
import { PlainPin } from "./PlainPin";
import { ScaleBar } from "./ScaleBar";
import { usePlainView } from "./usePlainView";

const MAX_PINS = 100;
/** With more pins than this in view, their names would cover each other. */
const MAX_NAMED_PINS = 8;
const PAN_SLOP = 8;

/** Pins drawn to scale on a bare ground, for where there is no street map. */
export function PlainMap({ pins, focus, extent, onPressPin, onMovePin }: GroundProps) {
  const { view, origin, panBy, zoomBy } = usePlainView(focus, extent);
  const [panning, setPanning] = useState(false);

  const pan = Gesture.Pan()
    .withTestId("map-pan")
    .runOnJS(true)
    .onStart(() => setPanning(true))
    .onChange(({ changeX, changeY }) => panBy({ x: -changeX, y: -changeY }))
    // In a browser, a mouse pan that began on a pin ends with a click on it, just after this.
    .onFinalize(() => void setTimeout(() => setPanning(false)));
  // In a form, a drag that starts upright scrolls the form, which the map would otherwise trap.
  if (onMovePin) pan.activeOffsetX([-PAN_SLOP, PAN_SLOP]).failOffsetY([-PAN_SLOP, PAN_SLOP]);
  else pan.minDistance(PAN_SLOP);

  const withMargin = { width: extent.width + SIZE.touch, height: extent.height + 2 * SIZE.touch };
  const visible = placesInView(view, withMargin, pins, MAX_PINS);
  const movable = onMovePin && pins[0];

  return (
    <>
      <GestureDetector gesture={pan} touchAction={onMovePin ? "pan-y" : "none"}>
        <View style={StyleSheet.absoluteFill} collapsable={false}>
          <GroundGrid extent={extent} shift={offsetOf(view, origin)} />
          <ScaleBar view={view} />
          {visible.map(({ place: { id, name }, offset }) =>
            onMovePin ? (
              <DraggablePin
                key={id}
                name={name}
                offset={offset}
                extent={extent}
                onDrop={(dropped) => onMovePin(placeAt(view, dropped))}
              />
            ) : (
              <PlainPin
                key={id}
                name={name}
                offset={offset}
                extent={extent}
                named={visible.length <= MAX_NAMED_PINS}
                onPress={() => !panning && onPressPin?.(id)}
              />
            )
          )}
        </View>
      </GestureDetector>
      <MapButton row={1} icon="add" label="Zoom in" onPress={() => zoomBy(1, movable)} />
      <MapButton row={2} icon="remove" label="Zoom out" onPress={() => zoomBy(-1, movable)} />
    </>
  );
}
