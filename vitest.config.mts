import "./dev/scripts/node-20-polyfills.js";
import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{packages,dev}/**/*.test.ts"],
    exclude: ["**/node_modules/**", "**/*.native.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Skia's module build has extensionless imports, which Node's loader rejects.
    server: { deps: { inline: [/react-native-skia\/lib\/module/] } },
  },
});
