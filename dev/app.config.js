const fs = require("node:fs");

// The release configuration, with asset paths relative to this project.
const releaseConfigText = fs.readFileSync(require.resolve("@filbert/app/app.json"), "utf8");
const { expo } = JSON.parse(releaseConfigText.replaceAll("./assets/", "../packages/app/assets/"));

// A separate identifier lets the dev build be installed beside a release.
const applicationId = `${expo.android.package}.dev`;

module.exports = {
  ...expo,
  name: "Filbert Dev",
  scheme: "filbert-dev",
  platforms: [...expo.platforms, "web"],
  ios: { ...expo.ios, bundleIdentifier: applicationId },
  android: { ...expo.android, package: applicationId },
  web: { output: "single", favicon: expo.icon },
};
