// Stand-ins for the phone, at the edge of the libraries. Everything above them is the real app.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock")
);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const list = { x: 0, y: 0, width: 390, height: 600 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => list,
    measureFirstChildLayout: () => list,
    measureItemLayout: () => ({ ...list, height: 60 }),
  };
});
// Nothing is drawn ahead of need unless a test gives the app quiet moments.
jest.mock("@/domains/shared/backstage/quiet", () => ({
  whenQuiet: jest.fn(() => new Promise(() => {})),
}));
jest.mock("expo-crypto", () => ({
  getRandomValues: jest.requireActual("node:crypto").randomFillSync,
}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => jest.requireActual("@/services/__tests__/diskFileSystem"));
jest.mock("expo-font", () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: async () => null,
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-US", currencySymbol: "$", decimalSeparator: "." }],
  getCalendars: () => [{ firstWeekday: 1 }],
}));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native/Libraries/Share/Share", () => ({
  default: {
    dismissedAction: "dismissedAction",
    share: jest.fn(async () => ({ action: "sharedAction" })),
  },
}));
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: jest.fn() }));
    return <View {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View };
});
// The router's test library swaps in Reanimated's mock, whose shared values forget on each render.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
