import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/chromium.js";

export default defineConfig({
  testDir: "e2e",
  // A run empties its folder when it starts, so runs that overlap need one each.
  outputDir: (process.env.E2E_OUTPUT_DIR ??= `test-results/${process.pid}`),
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: "list",
  // Generous, for a busy machine: a passing test never waits for these.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    locale: "en-GB",
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--use-fake-device-for-media-stream",
        "--allow-loopback-in-peer-connection",
        "--disable-quic",
        "--disable-gpu",
        // A name for this machine that browsers treat as a plain-http LAN address.
        "--host-resolver-rules=MAP ward.test 127.0.0.1",
        "--no-proxy-server",
      ],
    },
  },
});
