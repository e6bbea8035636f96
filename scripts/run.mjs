import { spawn } from "node:child_process";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

const ENV = {
  ...process.env,
  PATH: [join(ROOT, "node_modules", ".bin"), process.env.PATH].join(delimiter),
  // Nothing here needs Expo's servers or Sentry's upload tool.
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  SENTRYCLI_SKIP_DOWNLOAD: "1",
};

/** Runs a command in the project's root, and ends this script if it fails. */
export function run(command, args = [], env = {}) {
  return new Promise((resolve) => {
    const shell = process.platform === "win32";
    const child = spawn(command, args, {
      cwd: ROOT,
      env: { ...ENV, ...env },
      stdio: "inherit",
      shell,
    });
    const stop = () => child.kill();
    process.on("SIGTERM", stop).on("exit", stop);
    child.on("close", (code) => {
      process.off("SIGTERM", stop).off("exit", stop);
      if (code !== 0) process.exit(code ?? 1);
      resolve();
    });
  });
}
