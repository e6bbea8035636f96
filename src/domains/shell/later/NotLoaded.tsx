import { router } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useShown } from "@/components/layout/stage";
import { Dialog } from "@/components/overlays/Dialog";
import { goTo } from "../../shared/navigation";
import { laterCode, loadLaterCode } from "./code";

/** Stands in for a screen whose code has not come yet. */
export function NotLoaded() {
  const shown = useShown();
  const failed = useStore(laterCode, (code) => code.failed);
  useEffect(() => {
    if (shown) void loadLaterCode();
  }, [shown]);

  if (!failed) return null;
  return (
    <Dialog
      title="No connection"
      message="This part of the app has not been downloaded yet. Your data is safe."
      confirm={{ label: "Try again", onPress: loadLaterCode }}
      onCancel={() => (router.canDismiss() ? router.dismiss() : goTo.home())}
    />
  );
}
