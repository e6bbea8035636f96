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

/** "failed" is an error, or ten seconds without a fix. */
export type Finding = Fix | "refused" | "failed";

export interface Locator {
  /** Never rejects, and never prompts twice. */
  locate(): Promise<Fix | undefined>;
}

const FIX_TIMEOUT_MS = 10_000;

let prompted = false;
let pending: Promise<Finding> | undefined;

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

async function readPosition(purpose: Purpose): Promise<Finding> {
  if (!(await isAllowed(purpose))) return "refused";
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
    const timer = setTimeout(() => resolve("failed"), FIX_TIMEOUT_MS);
    getCurrentPositionAsync(options)
      .then(({ coords: { latitude, longitude, accuracy } }) =>
        resolve({ lat: latitude, lng: longitude, accuracy: accuracy ?? undefined })
      )
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Calls share a request because a second permission request on iOS leaves the first hanging. */
const search = (purpose: Purpose) =>
  (pending ??= readPosition(purpose)
    .catch((): Finding => "failed")
    .finally(() => (pending = undefined)));

export const findMe = (): Promise<Finding> => search("asked");

export const deviceLocator: Locator = {
  async locate() {
    const found = await search("quiet");
    return typeof found === "object" ? found : undefined;
  },
};
