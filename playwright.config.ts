import { defineConfig } from "@playwright/test";
import which from "which";

export default defineConfig({
  globalSetup: "./test/stack/start-stack.ts",
  testDir: "test",
  testMatch: ["acceptance/**/*.spec.ts", "contract/**/*.spec.ts"],
  outputDir: process.env.TEST_OUTPUT_DIR ?? "test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Paris",
    screenshot: "only-on-failure",
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
});
