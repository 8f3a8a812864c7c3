import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/chromium";

// Workers inherit the variable, so each run has one directory and concurrent runs keep their files.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: "./e2e/support/global-setup.ts",
  outputDir: `test-results/${process.env.PLAYWRIGHT_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: process.env.PREVIEW_URL ? 1 : 2,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    // Each worker loads this file again, after the global setup has set the variable.
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: "Asia/Tokyo",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    // The map needs WebGL, which a machine without a GPU provides in software.
    launchOptions: { executablePath: findChromium(), args: ["--enable-unsafe-swiftshader"] },
  },
  projects: [
    { name: "flows", testDir: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testDir: "e2e/screenshots", testMatch: "*.scenes.ts" },
  ],
});
