import { defineConfig } from "@playwright/test";
import { LAUNCH, PHONE } from "./e2e/support/browser";

// Opening a page costs half as much in the headless shell, which has no windows to draw.
const launchOptions = {
  executablePath: process.env.HEADLESS_SHELL_PATH ?? LAUNCH.executablePath,
  args: [...LAUNCH.args, "--disable-gpu"],
};

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: { ...PHONE, launchOptions, actionTimeout: 20_000 },
});
