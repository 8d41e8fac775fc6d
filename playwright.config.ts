import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

import { defineConfig } from "@playwright/test";

// With PORT set to that of a running preview, the tests use it instead of starting their own.
const previewPort = process.env.PORT ?? "8181";
const previewUrl = `http://localhost:${previewPort}`;

function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidatePaths = ["chromium", "chromium-browser"].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) throw new Error("chromium is not on PATH and CHROMIUM_PATH is not set");
  return chromiumPath;
}

export default defineConfig({
  testDir: "e2e",
  // The default is half of the cores, which is one worker on a two-core machine.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: true,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Animation frames are slow to composite in software. gallery.spec.ts and layers.spec.ts keep them.
    contextOptions: { reducedMotion: "reduce" },
    // A new context costs a browser window. Storage and init scripts are still reset between tests.
    reuseContext: true,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      // Only the canvas needs WebGL. Compositing the page on SwiftShader too is much slower.
      args: ["--use-angle=swiftshader", "--enable-unsafe-swiftshader", "--disable-gpu-compositing"],
    },
  },
  webServer: {
    command: "node --import tsx e2e/support/start-preview.ts",
    env: { PORT: previewPort },
    gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
    url: previewUrl,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
