import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { type LatLng, Marker } from "react-native-maps";
import { useShown } from "@/components/layout/stage";
import { centralPlace, spanOf, WHOLE_WORLD } from "@/domains/shops/map/mercator";
import { MOTION, useColors } from "@/theme";
import type { GroundProps } from "./mapProps";

export function StreetMap({ pins, focus, extent, onPressPin, onMovePin }: GroundProps) {
  const colors = useColors();
  const shown = useShown();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const region = useMemo(() => {
    const centre = centralPlace(focus.pins) ?? WHOLE_WORLD.centre;
    const span = spanOf({ centre, zoom: focus.zoom }, extent);
    return {
      latitude: centre.lat,
      longitude: centre.lng,
      latitudeDelta: span.lat,
      longitudeDelta: span.lng,
    };
  }, [focus, extent]);
  const moveTo = ({ latitude, longitude }: LatLng) =>
    onMovePin?.({ lat: latitude, lng: longitude });

  // Android ignores a move that is asked for before the map is ready.
  useEffect(() => {
    if (ready) map.current?.animateToRegion(region, MOTION.quick);
  }, [ready, region]);

  // Tiles come from the network, so they are asked for only while the shopper is looking.
  if (!shown) return null;
  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      onMapReady={() => setReady(true)}
      // The pin may be far out of sight by the time that the shop's street has been found.
      onPress={({ nativeEvent: { action, coordinate } }) =>
        action !== "marker-press" && moveTo(coordinate)
      }
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      {pins.map(({ id, name, lat, lng }, at) => (
        <Marker
          // By position: Android's map loses track of a marker inserted before another.
          key={at}
          coordinate={{ latitude: lat, longitude: lng }}
          title={name}
          accessibilityLabel={name}
          pinColor={colors.accent}
          draggable={onMovePin !== undefined}
          onPress={() => onPressPin?.(id)}
          onDragEnd={({ nativeEvent: { coordinate } }) => moveTo(coordinate)}
        />
      ))}
    </MapView>
  );
}
