import "./dev/scripts/node-20-polyfills.js";
import { defineConfig } from "vitest/config";

const ENGINE_TESTS = "packages/engine/**/*.test.ts";
/** It counts every Skia object of its process. */
const LEAK_TEST = "packages/engine/src/editor/skia-leaks.test.ts";

export default defineConfig({
  test: {
    exclude: ["**/node_modules/**", "**/*.native.test.ts"],
    // The default leaves one core idle, which is half of a two-core machine.
    maxWorkers: "100%",
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Skia's module build has extensionless imports, which Node's loader rejects.
    server: { deps: { inline: [/react-native-skia\/lib\/module/] } },
    projects: [
      {
        extends: true,
        // The engine keeps its state in hosts and editors, so its files can share a loaded Skia.
        test: {
          name: "engine",
          include: [ENGINE_TESTS],
          exclude: [LEAK_TEST],
          isolate: false,
          restoreMocks: true,
        },
      },
      {
        extends: true,
        test: {
          name: "isolated",
          include: ["packages/!(engine)/**/*.test.ts", "dev/**/*.test.ts", LEAK_TEST],
        },
      },
    ],
  },
});
