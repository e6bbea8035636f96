import { router, useNavigation, useRoute } from "expo-router";
import { useEffect } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { AppState } from "react-native";
import { differences } from "@/rules/model/draft";
import { reportCrash } from "@/services/crashReports";
import { type KeptForm, keptForm } from "@/services/platform/keptForm";

let reopened: KeptForm | undefined;

/** A full disk or a draft cut short costs the draft, and must not take the app with it. */
async function spareTheApp(work: () => unknown): Promise<void> {
  try {
    await work();
  } catch (error) {
    reportCrash(error, "task");
  }
}

/** Opens the form that was on screen when the system ended the app, if there was one. */
export const reopenKeptForm = () =>
  spareTheApp(async () => {
    reopened = await keptForm.take();
    if (reopened) router.navigate({ pathname: reopened.pathname, params: reopened.params });
  });

/** Keeps a sheet's form while the app is behind the camera or another app, where it may be ended. */
export function useKeptForm<Values extends FieldValues>({
  getValues,
  reset,
}: UseFormReturn<Values>): void {
  const navigation = useNavigation();
  const { name, params } = useRoute();

  useEffect(() => {
    const route = { pathname: `/${name}`, params: { ...params } };
    if (reopened?.pathname === route.pathname && !differences(reopened.params, route.params)) {
      reset(reopened.values as Values, { keepDefaultValues: true });
      reopened = undefined;
    }

    const forget = () => spareTheApp(keptForm.forget);
    const keep = () => spareTheApp(() => keptForm.keep({ ...route, values: getValues() }));
    const appState = AppState.addEventListener("change", (state) => {
      if (state === "background") void keep();
      if (state === "active") void forget();
    });
    // Not on unmounting, which also happens when Android destroys the activity.
    const stopListening = navigation.addListener("beforeRemove", forget);
    return () => {
      appState.remove();
      stopListening();
    };
  }, [getValues, reset, navigation, name, params]);
}
