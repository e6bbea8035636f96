import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { offsetOf } from "@/domains/shops/map/mercator";
import { watchOnline } from "@/services/platform/connectivity";
import { ShopMap } from "../ShopMap";

const mockAnimateToRegion = jest.fn();
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="street-map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View };
});
jest.mock("@/services/platform/connectivity", () => ({ watchOnline: jest.fn() }));
jest.mock("@/components/Icon", () => ({ Icon: () => null }));

const MARKET = { id: "market", name: "Market", lat: 52.52, lng: 13.405 };
const FAR = { id: "far", name: "Far shop", lat: 48.1, lng: 11.6 };

let form;
function ShopForm() {
  const [position, setPosition] = useState({ lat: MARKET.lat, lng: MARKET.lng });
  useEffect(() => {
    form = { position, setPosition };
  }, [position]);
  const keep = ({ lat, lng }) => setPosition({ lat: +lat.toFixed(6), lng: +lng.toFixed(6) });
  return <ShopMap pins={[{ ...MARKET, ...position }]} zoom={15} onMovePin={keep} />;
}

function show(element, { online }) {
  render(<GestureHandlerRootView>{element}</GestureHandlerRootView>);
  fireEvent(screen.getByTestId("map-ground"), "layout", {
    nativeEvent: { layout: { width: 360 } },
  });
  act(() => watchOnline.mock.lastCall[0](online));
}

function drag(gesture, translationX, translationY) {
  act(() => {
    fireGestureHandler(getByGestureTestId(gesture), [
      { translationX: 0, translationY: 0 },
      { translationX: 0, translationY: 0 },
      { translationX, translationY },
    ]);
    jest.runOnlyPendingTimers();
  });
}

const pinLeft = () => Math.round(screen.getByTestId("map-pin").props.style.left);

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

describe("the street map", () => {
  test("opens at the zoom setting and reports a pressed pin", () => {
    const onPressPin = jest.fn();
    show(<ShopMap pins={[MARKET]} zoom={12} onPressPin={onPressPin} />, { online: true });
    expect(screen.getByTestId("street-map").props.initialRegion).toMatchObject({
      latitude: MARKET.lat,
      longitudeDelta: (360 * 360) / (256 * 2 ** 12),
    });
    fireEvent.press(screen.getByLabelText("Market"));
    expect(onPressPin).toHaveBeenCalledWith("market");
    expect(screen.queryByText("Map unavailable offline")).toBeNull();
  });

  test("follows typed coordinates, and stays put for a dragged pin", () => {
    show(<ShopForm />, { online: true });
    fireEvent(screen.getByTestId("street-map"), "mapReady");
    mockAnimateToRegion.mockClear();
    const coordinate = { latitude: 52.5211119, longitude: 13.4061119 };
    fireEvent(screen.getByLabelText("Market"), "dragEnd", { nativeEvent: { coordinate } });
    expect(form.position).toEqual({ lat: 52.521112, lng: 13.406112 });
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
    act(() => form.setPosition(FAR));
    expect(mockAnimateToRegion.mock.lastCall[0].latitude).toBe(FAR.lat);
  });

  test("moves a form's pin to a tap on the map, but not on the pin", () => {
    show(<ShopForm />, { online: true });
    const coordinate = { latitude: 48, longitude: 11 };
    for (const [action, lat] of [
      ["marker-press", MARKET.lat],
      ["press", 48],
    ]) {
      fireEvent(screen.getByTestId("street-map"), "press", { nativeEvent: { action, coordinate } });
      expect(form.position.lat).toBe(lat);
    }
  });

  test.each([
    [false, { missing: expect.stringContaining("Google Maps key") }],
    [true, { Map: expect.any(Function) }],
  ])("on Android depends on the key (%s)", (hasGoogleMapsKey, expected) => {
    jest.isolateModules(() => {
      jest.doMock("expo-constants", () => ({ expoConfig: { extra: { hasGoogleMapsKey } } }));
      const platform = jest.replaceProperty(
        jest.requireActual("react-native").Platform,
        "OS",
        "android"
      );
      expect(jest.requireActual("../streets").streets).toEqual(expected);
      platform.restore();
    });
  });
});

describe("the plain map", () => {
  test("says that it is offline, fits every pin, and steps through them", () => {
    const onPressPin = jest.fn();
    show(<ShopMap pins={[MARKET, FAR]} zoom={15} onPressPin={onPressPin} />, { online: false });
    expect(screen.getByText("Map unavailable offline")).toBeTruthy();
    fireEvent.press(screen.getByLabelText("Far shop on the map"));
    expect(onPressPin.mock.calls).toEqual([["far"]]);
    for (const pins of [[MARKET, FAR], [MARKET], [FAR], [MARKET, FAR]]) {
      expect(screen.getAllByText(/Market|Far shop/).map((name) => name.props.children)).toEqual(
        pins.map((pin) => pin.name)
      );
      fireEvent.press(screen.getByLabelText("Show the next shop"));
    }
  });

  test("zooms by its buttons", () => {
    const NEXT_DOOR = { ...MARKET, id: "next", lng: MARKET.lng + 0.002 };
    show(<ShopMap pins={[MARKET, NEXT_DOOR]} zoom={15} />, { online: false });
    function gapAfter(button) {
      fireEvent.press(screen.getByLabelText(button));
      const [west, east] = screen
        .getAllByTestId("map-pin")
        .map((pin) => StyleSheet.flatten(pin.props.style).left);
      return Math.round(east - west);
    }
    expect(["Zoom in", "Zoom out", "Zoom out"].map(gapAfter)).toEqual([93, 47, 23]);
  });

  test("mounts at most 100 pins", () => {
    const pins = Array.from({ length: 500 }, (_, index) => ({ ...MARKET, id: String(index) }));
    show(<ShopMap pins={pins} zoom={15} />, { online: false });
    expect(screen.getAllByTestId("map-pin")).toHaveLength(100);
  });

  test("moves a dragged pin to scale, and centres only on typed coordinates", () => {
    show(<ShopForm />, { online: false });
    const centred = pinLeft();
    drag("map-pin-drag", 60, -30);
    const moved = offsetOf({ centre: MARKET, zoom: 15 }, form.position);
    expect([Math.round(moved.x), Math.round(moved.y)]).toEqual([60, -30]);
    expect(pinLeft()).toBe(centred + 60);
    act(() => form.setPosition(FAR));
    expect(pinLeft()).toBe(centred);
  });

  test("pans the ground without changing the pin's coordinates", () => {
    show(<ShopForm />, { online: false });
    const centred = pinLeft();
    drag("map-pan", -80, 0);
    expect(pinLeft()).toBe(centred - 80);
    expect(form.position).toEqual({ lat: MARKET.lat, lng: MARKET.lng });
    fireEvent.press(screen.getByLabelText("Centre on the pin"));
    expect(pinLeft()).toBe(centred);
  });
});
