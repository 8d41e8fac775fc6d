import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";

import { expo as appConfig } from "../../packages/app/app.json";
import { findMatches, readText } from "./project";

const LIBRARY_MANIFEST_PATH = "android/src/main/AndroidManifest.xml";

/** docs/phone-build.md gives the use of each. */
const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.INTERNET",
  "android.permission.VIBRATE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

const EXPECTED_IMAGE_PATHS = [
  "mipmap-xxxhdpi/ic_launcher.webp",
  "mipmap-xxxhdpi/ic_launcher_foreground.webp",
  "mipmap-xxxhdpi/ic_launcher_monochrome.webp",
  "drawable-xxxhdpi/splashscreen_logo.png",
  "drawable-night-xxxhdpi/splashscreen_logo.png",
];

function checkIdentity(buildScript: string, manifest: string): void {
  assert.deepEqual(findMatches(buildScript, /applicationId '(.*)'/g), ["app.filbert.studio"]);
  assert.deepEqual(findMatches(buildScript, /versionName "(.*)"/g), [appConfig.version]);
  assert.deepEqual(findMatches(buildScript, /versionCode (\d+)/g), [
    String(appConfig.android.versionCode),
  ]);
  // The https scheme is in a query for a browser, not in an intent filter.
  assert.deepEqual(findMatches(manifest, /android:scheme="(.*?)"/g), ["filbert", "https"]);
}

function checkImages(resourceDirectory: string): void {
  for (const imagePath of EXPECTED_IMAGE_PATHS) {
    assert.ok(existsSync(path.join(resourceDirectory, imagePath)), `${imagePath} does not exist`);
  }
  const adaptiveIcon = readText(resourceDirectory, "mipmap-anydpi-v26/ic_launcher.xml");
  const layerNames = findMatches(adaptiveIcon, /<(\w+) android:drawable/g);
  assert.deepEqual(layerNames, ["background", "foreground", "monochrome"]);
}

/** Merges the permissions as Gradle does: those of every manifest, less those that the app removes. */
function checkPermissions(manifest: string, packageDirectories: string[]): void {
  const libraryManifests = packageDirectories
    .filter((directory) => existsSync(path.join(directory, LIBRARY_MANIFEST_PATH)))
    .map((directory) => readText(directory, LIBRARY_MANIFEST_PATH));
  const declaredPermissions = findMatches(
    [manifest, ...libraryManifests].join(""),
    /<uses-permission[^>]*android:name="(.*?)"/g,
  );
  const removedPermissions = findMatches(manifest, /android:name="(.*?)".*tools:node="remove"/g);
  assert.deepEqual(
    declaredPermissions.filter((permission) => !removedPermissions.includes(permission)),
    EXPECTED_PERMISSIONS,
  );
  assert.match(manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="29" tools:replace=/);
}

export function checkAndroidProject(projectDirectory: string, packageDirectories: string[]): void {
  const appDirectory = path.join(projectDirectory, "android/app");
  const manifest = readText(appDirectory, "src/main/AndroidManifest.xml");
  checkIdentity(readText(appDirectory, "build.gradle"), manifest);
  checkImages(path.join(appDirectory, "src/main/res"));
  checkPermissions(manifest, packageDirectories);
  assert.match(manifest, /android:screenOrientation="unspecified"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic/);
}
