const { createRunOncePlugin, withAndroidManifest } = require("expo/config-plugins");

const WRITE_STORAGE_PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";

/**
 * Prebuild applies expo-dev-client's plugin whenever it can resolve the package, which the dev
 * workspace installs. An empty plugin of the same name runs in its place.
 */
const withoutDevClient = createRunOncePlugin((config) => config, "expo-dev-client");

/** From Android 11 on, saving to photos needs no permission. */
function withLegacyStoragePermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const permissions = manifestConfig.modResults.manifest["uses-permission"];
    const permission = permissions.find(({ $ }) => $["android:name"] === WRITE_STORAGE_PERMISSION);
    permission.$["android:maxSdkVersion"] = "29";
    return manifestConfig;
  });
}

module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === "production" && !apiUrl?.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received ${apiUrl}`);
  }
  return { ...config, plugins: [...config.plugins, withoutDevClient, withLegacyStoragePermission] };
};
