// Generates the release app's native projects in a temporary directory, and checks what the stores
// read from them. It needs no platform SDK.
import assert from "node:assert/strict";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAndroidProject } from "./prebuild/check-android";
import { checkIosProject } from "./prebuild/check-ios";
import { generateNativeProjects, listLinkedPackages } from "./prebuild/project";

const LOCAL_MODULE_NAMES = ["store-billing", "video-encoder"];

function checkLinkedPackages(packageDirectories: string[]): void {
  const names = packageDirectories.map((directory) => path.basename(directory));
  const developmentNames = names.filter((name) => name.startsWith("expo-dev-"));
  assert.deepEqual(developmentNames, []);
  for (const name of LOCAL_MODULE_NAMES) assert.ok(names.includes(name), `${name} is not linked`);
}

async function main(): Promise<void> {
  const androidPackages = listLinkedPackages("android");
  const iosPackages = listLinkedPackages("ios");
  checkLinkedPackages(androidPackages);
  checkLinkedPackages(iosPackages);

  const projectDirectory = mkdtempSync(path.join(tmpdir(), "filbert-prebuild-"));
  try {
    generateNativeProjects(projectDirectory);
    checkAndroidProject(projectDirectory, androidPackages);
    await checkIosProject(projectDirectory, iosPackages);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
  console.log("The generated Android and iOS projects pass.");
}

void main();
