import type { CrashCode } from "./crashEvent";

let connection: Promise<(error: unknown, code: CrashCode) => void> | undefined;

const drop = () => undefined;

/** Does nothing, and loads nothing, unless the build was given a Sentry DSN. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn || connection) return;
  connection = import("./sentryClient").then(({ connectSentry }) => connectSentry(dsn));
  connection.catch(drop);
}

/** Never throws or waits. A report that cannot be sent is dropped. */
export function reportCrash(error: unknown, code: CrashCode): void {
  // The first render can fail before the app has started reports.
  startCrashReports();
  connection?.then((report) => report(error, code)).catch(drop);
}
