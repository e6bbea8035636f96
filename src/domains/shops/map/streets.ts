import Constants from "expo-constants";
import { Platform } from "react-native";
import { StreetMap } from "./StreetMap";

/** The street map, or the reason why there is none. */
export type Streets = { Map: typeof StreetMap } | { missing: string };

// Mounting Google's map without a key crashes the app.
export const streets: Streets =
  Platform.OS === "android" && !Constants.expoConfig?.extra?.hasGoogleMapsKey
    ? { missing: "No streets: this build has no Google Maps key." }
    : { Map: StreetMap };
