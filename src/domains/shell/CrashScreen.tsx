import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { EmptyState } from "@/components/layout/EmptyState";
import { reportCrash } from "@/services/crashReports";
import { Ground } from "./Ground";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => {
    SplashScreen.hide();
    reportCrash(error, "render");
  }, [error]);
  return (
    <Ground>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        hint="Your saved data has not been changed."
        action={{ label: "Try again", onPress: retry }}
      />
    </Ground>
  );
}
