import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { Platform } from "react-native";
import type { Fix } from "@/rules/shops";

/** "quiet" is a flick, which must not nag. "asked" is the "Use current location" button. */
type Purpose = "quiet" | "asked";

export interface Locator {
  /** Never rejects: a refusal, an error and ten seconds without a fix all give `undefined`. */
  locate(purpose: Purpose): Promise<Fix | undefined>;
}

const FIX_TIMEOUT_MS = 10_000;

let prompted = false;
let pending: Promise<Fix | undefined> | undefined;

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

async function readPosition(purpose: Purpose): Promise<Fix | undefined> {
  if (!(await isAllowed(purpose))) return undefined;
  // Android's "turn on location" dialog is answered before the ten seconds start. GPS may do without.
  if (purpose === "asked") await enableNetworkProviderAsync().catch(() => undefined);
  const options = {
    // Below High, Android leaves GPS off and finds nothing offline. At High, iOS is slow indoors.
    accuracy: Platform.OS === "ios" ? Accuracy.Balanced : Accuracy.High,
    mayShowUserSettingsDialog: false,
    // Passed through to the browser, which otherwise repeats its first fix for ever.
    maximumAge: 0,
  };
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), FIX_TIMEOUT_MS);
    getCurrentPositionAsync(options)
      .then(({ coords: { latitude, longitude, accuracy } }) =>
        resolve({ lat: latitude, lng: longitude, accuracy: accuracy ?? undefined })
      )
      .catch(reject)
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
