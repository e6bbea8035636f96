import { useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { LiveLabel } from "@/components/LiveLabel";
import { useOwnedSwipes } from "@/components/controls/useOwnedSwipes";
import type { Position } from "@/rules/model";
import { watchOnline } from "@/services/platform/connectivity";
import { RADIUS, SPACE, themed } from "@/theme";
import { MapButton } from "./MapButton";
import type { ShopMapProps } from "./mapProps";
import { PlainMap } from "./PlainMap";
import { type Streets, streets } from "./streets";
import { useMapFocus } from "./useMapFocus";

const GROUND_HEIGHT = 184;
const OFFLINE: Streets = { missing: "Map unavailable offline" };

export function ShopMap({ pins, zoom, onPressPin, onMovePin }: ShopMapProps) {
  const styles = useStyles();
  const [online, setOnline] = useState(true);
  useEffect(() => watchOnline(setOnline), []);
  const [width, setWidth] = useState(0);
  const extent = useMemo(() => ({ width, height: GROUND_HEIGHT }), [width]);
  const { focus, focusNext, noteDrop } = useMapFocus(pins, zoom);

  const available = online ? streets : OFFLINE;
  const Ground = "Map" in available ? available.Map : PlainMap;
  const dropPin = (position: Position) => {
    noteDrop(position);
    onMovePin?.(position);
  };

  const area = useRef<View>(null);
  useOwnedSwipes(area, "sideways");

  return (
    <View ref={area} style={styles.card} testID="shop-map">
      <View
        testID="map-ground"
        style={styles.ground}
        // A hidden tab measures 0, which must not unmount the map and lose its place.
        onLayout={({ nativeEvent: { layout } }) => setWidth((last) => layout.width || last)}
      >
        {width > 0 && (
          <>
            <Ground
              pins={pins}
              focus={focus}
              extent={extent}
              onPressPin={onPressPin}
              onMovePin={onMovePin && dropPin}
            />
            <MapButton
              row={0}
              icon={pins.length > 1 ? "play-skip-forward-outline" : "locate-outline"}
              label={pins.length > 1 ? "Show the next shop" : "Centre on the pin"}
              onPress={focusNext}
            />
          </>
        )}
      </View>
      {"missing" in available && (
        <LiveLabel type="meta" color="secondary" style={styles.caption}>
          {available.missing}
        </LiveLabel>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    alignSelf: "stretch",
    overflow: "hidden",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  ground: {
    height: GROUND_HEIGHT,
    overflow: "hidden",
    justifyContent: "center",
    backgroundColor: colors.fill,
  },
  caption: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
}));
