import { Linking, Platform } from "react-native";

/** A page cannot open the browser's settings. */
export const openAppSettings = Platform.OS === "web" ? undefined : () => Linking.openSettings();
