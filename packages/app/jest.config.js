/** Packages that ship untranspiled or ES module code. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@shopify",
  "expo",
  "lucide-react-native",
  "react-native",
  "reanimated-color-picker",
  "standard-navigation",
];

/** iOS runs each feature's tests. Android renders each screen, and runs the tests of platform branches. */
const TEST_PATTERNS = {
  ios: ["<rootDir>/src/**/*.native.test.{ts,tsx}", "!**/android-*"],
  android: [
    "<rootDir>/src/{gallery,launch,services}/**/*.native.test.{ts,tsx}",
    "<rootDir>/src/canvas/canvas-screen.native.test.tsx",
  ],
};

function createProject(platform) {
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
  // Jest accepts these two options only at the root.
  delete preset.watchPlugins;
  delete preset.passWithNoTests;
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: TEST_PATTERNS[platform],
    testEnvironment: "@shopify/react-native-skia/jestEnv.js",
    resolver: "react-native-reanimated/jest/resolver",
    transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
      // These are large, and already CommonJS.
      "/node_modules/react-native/Libraries/Renderer/implementations/",
      "/node_modules/expo/virtual/streams.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/src/testing/jest-setup.ts"],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: "100%",
  // The first render transpiles React Native when Jest's cache is cold.
  testTimeout: 180_000,
};
