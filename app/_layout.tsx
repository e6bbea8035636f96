export { AppFrame as default } from "@/domains/shell/AppFrame";
export { CrashScreen as ErrorBoundary } from "@/domains/shell/CrashScreen";

/** The tabs lie behind every sheet, even one that a reload's address names. */
export const unstable_settings = { anchor: "(tabs)" };
