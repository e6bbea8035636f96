import { defineConfig } from "@playwright/test";
import { LAUNCH, PHONE } from "./e2e/support/browser";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: { ...PHONE, launchOptions: LAUNCH, actionTimeout: 10_000 },
});
