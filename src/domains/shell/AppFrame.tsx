import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { startCrashReports } from "@/services/crashReports";
import { webApp } from "@/services/platform/webApp";
import { useShopper } from "@/store";
import { MOTION } from "@/theme";
import { Ground } from "./Ground";
import { StartOnTab } from "./StartOnTab";
import { useNoticeLifetime } from "./useNoticeLifetime";
import { useStoreLifecycle } from "./useStoreLifecycle";
import { warmLibraries } from "./warmLibraries";

void SplashScreen.preventAutoHideAsync();
startCrashReports();

// Screens are see-through, so that the tabs show behind a sheet and the background behind a tab.
const SEE_THROUGH = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: "transparent" },
};

/** Holds the splash until fonts and data are ready. Every route but the tabs is a sheet. */
export function AppFrame() {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    ...Ionicons.font,
  });
  const opened = useShopper((state) => state.status !== "opening");
  const hasData = useShopper(({ household }) => household.items.size + household.shops.size > 0);
  const still = useReducedMotion();
  useStoreLifecycle();
  useNoticeLifetime();

  const ready = opened && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    void warmLibraries().then(webApp.keepForOffline);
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
