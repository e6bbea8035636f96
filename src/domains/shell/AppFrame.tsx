import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useReducedMotion } from "@/components/motion/reducedMotion";
import { startCrashReports } from "@/services/crashReports";
import { webApp } from "@/services/platform/webApp";
import { useShopper } from "@/store";
import { MOTION } from "@/theme";
import { useSheetOpener } from "../shared/navigation";
import { useFontsSettled } from "./fonts";
import { Ground } from "./Ground";
import { stackLayout } from "./stackLayout";
import { StartOnTab } from "./StartOnTab";
import { useNoticeLifetime } from "./useNoticeLifetime";
import { useStoreLifecycle } from "./useStoreLifecycle";

void SplashScreen.preventAutoHideAsync();
startCrashReports();

// Screens are see-through, so that the tabs show behind a sheet and the background behind a tab.
const SEE_THROUGH = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: "transparent" },
};

/** Holds the splash until fonts and data are ready. Every route but the tabs is a sheet. */
export function AppFrame() {
  const fontsSettled = useFontsSettled();
  const opened = useShopper((state) => state.status !== "opening");
  const hasData = useShopper(({ household }) => household.items.size + household.shops.size > 0);
  const still = useReducedMotion();
  useSheetOpener();
  useStoreLifecycle();
  useNoticeLifetime();

  const ready = opened && fontsSettled;
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  useEffect(() => {
    if (hasData) webApp.askToKeepData();
  }, [hasData]);

  return (
    <Ground>
      <StatusBar style="auto" />
      {ready && (
        <ThemeProvider value={SEE_THROUGH}>
          <Stack
            layout={stackLayout}
            screenOptions={{
              headerShown: false,
              presentation: "transparentModal",
              animation: still ? "none" : "fade",
              animationDuration: MOTION.quick,
              gestureEnabled: false,
            }}
          >
            <Stack.Screen name="(tabs)" options={{ presentation: "card" }} />
          </Stack>
          <StartOnTab />
        </ThemeProvider>
      )}
    </Ground>
  );
}
