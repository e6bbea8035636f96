export { AppFrame as default } from "@/domains/shell/AppFrame";
export { CrashScreen as ErrorBoundary } from "@/domains/shell/CrashScreen";

/** A sheet opened by a link or a reload still has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };
