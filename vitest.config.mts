import "./dev/scripts/node-20-polyfills.js";
import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{packages,dev}/**/*.test.ts"],
    exclude: ["**/node_modules/**", "**/*.native.test.ts"],
    // The default leaves one core idle, which is half of a two-core machine.
    maxWorkers: "100%",
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Skia's module build has extensionless imports, which Node's loader rejects.
    server: { deps: { inline: [/react-native-skia\/lib\/module/] } },
  },
});
