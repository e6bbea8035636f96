import {
  browserGlobalHandlersIntegration,
  captureException,
  init,
  reactNativeErrorHandlersIntegration,
} from "@sentry/react-native";
import { Platform } from "react-native";
import { type CrashCode, crashEvent } from "./crashEvent";

/** Starts reporting uncaught errors and rejections, and gives the way to report caught ones. */
export function connectSentry(dsn: string): (error: unknown, code: CrashCode) => void {
  // Sample rates are left out because even 0 installs tracing.
  init({
    dsn,
    // Native crashes bypass `beforeSend`, and the native SDK stores reports to send later.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      Platform.OS === "web"
        ? browserGlobalHandlersIntegration()
        : reactNativeErrorHandlersIntegration(),
    ],
    beforeSend: (event, hint) => crashEvent(event, hint.originalException),
  });
  return (error, code) => void captureException(error, { tags: { code } });
}
