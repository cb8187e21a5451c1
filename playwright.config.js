const { defineConfig } = require("@playwright/test");

const { findChromium } = require("./scripts/findChromium");

const port = Number(process.env.E2E_PORT ?? 4173);

module.exports = defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `npx sirv dist --host 127.0.0.1 --port ${port} --dev --quiet`, port },
});
