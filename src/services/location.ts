import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { Platform } from "react-native";
import type { Position } from "@/rules/model";

/** "quiet" is a flick, which must not nag. "asked" is the "Use current location" button. */
type Purpose = "quiet" | "asked";

export interface Locator {
  /** Never rejects: a refusal, an error and ten seconds without a fix all give `undefined`. */
  locate(purpose: Purpose): Promise<Position | undefined>;
}

const FIX_TIMEOUT_MS = 10_000;

let prompted = false;
let pending: Promise<Position | undefined> | undefined;

async function isAllowed(purpose: Purpose): Promise<boolean> {
  if (purpose === "quiet") {
    // A browser forgets a dismissed prompt, so its status alone would have every flick ask again.
    const { status } = await getForegroundPermissionsAsync();
    if (prompted || status !== PermissionStatus.UNDETERMINED) {
      return status === PermissionStatus.GRANTED;
    }
  }
  prompted = true;
  return (await requestForegroundPermissionsAsync()).status === PermissionStatus.GRANTED;
}

async function readPosition(purpose: Purpose): Promise<Position | undefined> {
  if (!(await isAllowed(purpose))) return undefined;
  const options = {
    // Below High, Android leaves GPS off and finds nothing offline. At High, iOS is slow indoors.
    accuracy: Platform.OS === "ios" ? Accuracy.Balanced : Accuracy.High,
    mayShowUserSettingsDialog: purpose === "asked",
    // Passed through to the browser, which otherwise repeats its first fix for ever.
    maximumAge: 0,
  };
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), FIX_TIMEOUT_MS);
    getCurrentPositionAsync(options)
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
      .finally(() => clearTimeout(timer));
  });
}

export const deviceLocator: Locator = {
  // Calls share a request because a second permission request on iOS leaves the first hanging.
  locate: (purpose) =>
    (pending ??= readPosition(purpose)
      .catch(() => undefined)
      .finally(() => (pending = undefined))),
};
