import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PLATFORMS = ["android", "ios"];
const ENTRY_SOURCE = "/packages/app/index.ts";
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/dev\/|^\/packages\/.*(\/testing\/|\.test\.)|\/node_modules\/(canvaskit-wasm|react-native-web)\//;

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  execFileSync(
    "npx",
    ["expo", "export", ...platformArguments, "--source-maps", "--output-dir", outputDirectory],
    {
      cwd: path.join(__dirname, "../packages/app"),
      stdio: "inherit",
      env: { EXPO_PUBLIC_API_URL: "https://api.invalid", ...process.env, EXPO_OFFLINE: "1" },
    },
  );
}

/** Returns the bundled files by the source map, as paths from the repository root. */
function readBundleSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const mapNames = readdirSync(bundleDirectory).filter((name) => name.endsWith(".map"));
  return mapNames.flatMap(
    (name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), "utf8")).sources,
  );
}

function checkBundle(outputDirectory: string, platform: string): void {
  const sources = readBundleSources(outputDirectory, platform);
  if (!sources.includes(ENTRY_SOURCE))
    throw new Error(`the ${platform} source map does not list ${ENTRY_SOURCE}`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

function main(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "filbert-bundles-"));
  try {
    exportBundles(outputDirectory);
    for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

main();
