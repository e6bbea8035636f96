import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { reportCrash } from "@/services/crashReports";
import { useColors } from "@/theme";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => {
    SplashScreen.hide();
    reportCrash(error, "render");
  }, [error]);
  return (
    <View style={{ flex: 1, backgroundColor: useColors().page }}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        hint="Your saved data has not been changed."
        action={{ label: "Try again", onPress: retry }}
      />
    </View>
  );
}
