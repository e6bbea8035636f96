import type { ErrorBoundaryProps } from "expo-router";
import { CrashFrame } from "@/domains/shell/CrashFrame";
import { laterScreen } from "@/domains/shell/later/laterScreen";

export { AppFrame as default } from "@/domains/shell/AppFrame";

const CrashRecovery = laterScreen("CrashRecovery");

export const ErrorBoundary = ({ error, retry }: ErrorBoundaryProps) => (
  <CrashFrame error={error}>
    <CrashRecovery retry={retry} />
  </CrashFrame>
);

/** The tabs lie behind every sheet, even one that a reload's address names. */
export const unstable_settings = { anchor: "(tabs)" };
