import { execFileSync } from "node:child_process";
import { cpSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";

const REPOSITORY_DIRECTORY = path.join(__dirname, "../..");
const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "packages/app");
const PREBUILD_INPUTS = ["app.config.js", "app.json", "assets", "modules", "package.json"];

function runCommand(workingDirectory: string, commandArguments: string[]): string {
  return execFileSync("npx", commandArguments, {
    cwd: workingDirectory,
    encoding: "utf8",
    env: { ...process.env, CI: "true", EXPO_OFFLINE: "1" },
  });
}

/** Generates the release app's `ios` and `android` projects in the empty `projectDirectory`. */
export function generateNativeProjects(projectDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  runCommand(projectDirectory, ["expo", "prebuild", "--no-install"]);
}

/** Returns the directory of each package whose native code the release app links. */
export function listLinkedPackages(platform: "android" | "ios"): string[] {
  function runAutolinking(command: string): string {
    const options = ["--platform", platform, "--json"];
    return runCommand(APP_DIRECTORY, ["expo-modules-autolinking", command, ...options]);
  }

  const expoModules: Record<string, { path: string }> = JSON.parse(runAutolinking("search"));
  const reactNativeConfig: {
    reactNativePath: string;
    dependencies: Record<string, { root: string }>;
  } = JSON.parse(runAutolinking("react-native-config"));
  return [
    reactNativeConfig.reactNativePath,
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
    ...Object.values(reactNativeConfig.dependencies).map(({ root }) => root),
  ];
}

export function readText(directory: string, relativePath: string): string {
  return readFileSync(path.join(directory, relativePath), "utf8");
}

/** Returns the sorted, distinct values of the first group of the global `pattern`. */
export function findMatches(text: string, pattern: RegExp): string[] {
  const values = text.matchAll(pattern).map(([, value = ""]) => value);
  return [...new Set(values)].sort();
}
