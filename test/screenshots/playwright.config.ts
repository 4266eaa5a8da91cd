import { defineConfig } from "@playwright/test";

import baseConfig from "@/playwright.config";

export default defineConfig(baseConfig, {
  globalSetup: "../stack/start-stack.ts",
  testDir: ".",
  testMatch: "*.spec.ts",
  outputDir: process.env.TEST_OUTPUT_DIR ?? "../../test-results",
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: "390x844", use: { viewport: { width: 390, height: 844 } } },
    { name: "320x568", use: { viewport: { width: 320, height: 568 } }, testIgnore: "console*" },
  ],
});
