import type { WebApp } from "./webApp";

const isInstalled = () => matchMedia("(display-mode: standalone)").matches;

// A page served over plain HTTP has neither `storage` nor `serviceWorker`.
export const webApp: WebApp = {
  isSafariTab: () => "standalone" in navigator && navigator.standalone === false,

  needsInstalling: async () =>
    webApp.isSafariTab() || !(isInstalled() || (await navigator.storage?.persisted())),

  askToKeepData: () => void navigator.storage?.persist(),

  keepForOffline() {
    // It fails with no signal, and the next launch tries again.
    if (!__DEV__) navigator.serviceWorker?.register("/sw.js").catch(() => undefined);
  },
};
