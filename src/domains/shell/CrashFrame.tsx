import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { reportCrash } from "@/services/crashReports";
import { Ground } from "./Ground";
import { useNoticeLifetime } from "./useNoticeLifetime";

/** Takes the place of `AppFrame` when a screen cannot be drawn. */
export function CrashFrame({ error, children }: { error: Error; children: ReactNode }) {
  useNoticeLifetime();
  useEffect(() => {
    SplashScreen.hide();
    reportCrash(error, "render");
  }, [error]);
  return <Ground>{children}</Ground>;
}
