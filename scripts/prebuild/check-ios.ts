import assert from "node:assert/strict";
import { globSync } from "node:fs";
import path from "node:path";

import sharp from "sharp";

import { expo as appConfig } from "../../packages/app/app.json";
import { findMatches, readText } from "./project";

const API_CATEGORY_PATTERN = /NSPrivacyAccessedAPICategory(\w+)/g;

/** They must agree with the privacy policy in i18n/en/legal.ts. */
const EXPECTED_DATA_TYPES = ["OtherUserContent", "PhotosorVideos", "PurchaseHistory", "UserID"];

/** Returns the strings under `key`, whose value in the property list is a string or an array. */
function findStrings(propertyList: string, key: string): string[] {
  const pattern = new RegExp(`<key>${key}</key>\\s*(<(array|string)>.*?</\\2>)`, "gs");
  return findMatches(findMatches(propertyList, pattern).join(""), /<string>(.*?)<\/string>/g);
}

function checkIdentity(xcodeProject: string, infoPlist: string): void {
  assert.deepEqual(findMatches(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g), [
    "app.filbert.studio",
  ]);
  assert.deepEqual(findStrings(infoPlist, "CFBundleDisplayName"), ["Filbert"]);
  assert.deepEqual(findStrings(infoPlist, "CFBundleShortVersionString"), [appConfig.version]);
  assert.deepEqual(findStrings(infoPlist, "CFBundleVersion"), [appConfig.ios.buildNumber]);
  assert.deepEqual(findStrings(infoPlist, "CFBundleURLSchemes"), ["app.filbert.studio", "filbert"]);
}

async function checkImages(assetDirectory: string): Promise<void> {
  const iconPath = path.join(assetDirectory, "AppIcon.appiconset/App-Icon-1024x1024@1x.png");
  const { width, height, hasAlpha } = await sharp(iconPath).metadata();
  // App Store Connect rejects an icon that has an alpha channel.
  assert.deepEqual({ width, height, hasAlpha }, { width: 1024, height: 1024, hasAlpha: false });

  const splashImages = readText(assetDirectory, "SplashScreenLogo.imageset/Contents.json");
  assert.deepEqual(findMatches(splashImages, /"(\w+)@3x.png"/g), ["dark_image", "image"]);
}

function checkPermissionTexts(infoPlist: string): void {
  const keys = findMatches(infoPlist, /<key>(\w+UsageDescription)</g);
  assert.deepEqual(keys, ["NSPhotoLibraryAddUsageDescription", "NSPhotoLibraryUsageDescription"]);
  // A plugin's default text does not name the purpose, which App Review requires.
  for (const key of keys) assert.match(findStrings(infoPlist, key).join(""), /^Filbert /);
}

function checkPrivacyManifest(manifest: string, packageDirectories: string[]): void {
  const libraryManifests = packageDirectories.flatMap((directory) =>
    globSync("**/*.xcprivacy", { cwd: directory }).map((filePath) => readText(directory, filePath)),
  );
  assert.deepEqual(
    findMatches(manifest, API_CATEGORY_PATTERN),
    findMatches(libraryManifests.join(""), API_CATEGORY_PATTERN),
  );
  assert.deepEqual(
    findStrings(manifest, "NSPrivacyCollectedDataType"),
    EXPECTED_DATA_TYPES.map((dataType) => `NSPrivacyCollectedDataType${dataType}`),
  );
  assert.doesNotMatch(manifest, /Tracking<\/key>\s*<true/);
}

export async function checkIosProject(
  projectDirectory: string,
  packageDirectories: string[],
): Promise<void> {
  const appDirectory = path.join(projectDirectory, "ios/Filbert");
  const xcodeProject = readText(projectDirectory, "ios/Filbert.xcodeproj/project.pbxproj");
  const infoPlist = readText(appDirectory, "Info.plist");
  checkIdentity(xcodeProject, infoPlist);
  await checkImages(path.join(appDirectory, "Images.xcassets"));
  checkPermissionTexts(infoPlist);
  checkPrivacyManifest(readText(appDirectory, "PrivacyInfo.xcprivacy"), packageDirectories);
  assert.ok(xcodeProject.includes("PrivacyInfo.xcprivacy in Resources"), "no bundled manifest");
  assert.equal(findStrings(infoPlist, "UISupportedInterfaceOrientations").length, 4);
  assert.doesNotMatch(readText(appDirectory, "Filbert.entitlements"), /<key>/);
}
