import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker } from "react-native-maps";
import { spanOf } from "@/domains/shops/map/mercator";
import { MOTION, useColors } from "@/theme";
import type { GroundProps } from "./mapProps";

export function StreetMap({ pins, zoom, focus, extent, onPressPin, onMovePin }: GroundProps) {
  const colors = useColors();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const region = useMemo(() => {
    const span = spanOf({ centre: focus, zoom }, extent);
    return {
      latitude: focus.lat,
      longitude: focus.lng,
      latitudeDelta: span.lat,
      longitudeDelta: span.lng,
    };
  }, [focus, zoom, extent]);

  // Android ignores a move that is asked for before the map is ready.
  useEffect(() => {
    if (ready) map.current?.animateToRegion(region, MOTION.quick);
  }, [ready, region]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      onMapReady={() => setReady(true)}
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
          onDragEnd={({ nativeEvent: { coordinate } }) =>
            onMovePin?.({ lat: coordinate.latitude, lng: coordinate.longitude })
          }
        />
      ))}
    </MapView>
  );
}
