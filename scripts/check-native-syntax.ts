// Parses the Swift and Kotlin sources of the local Expo modules. It needs no platform SDK, and it
// checks no types. ktlint must be on PATH.
import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

const MODULES_DIRECTORY = "packages/app/modules";

function findSourcePaths(extension: string): string[] {
  return readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(extension))
    .map((path) => join(MODULES_DIRECTORY, path));
}

/** Tree-sitter wraps unexpected text in an ERROR node and inserts an empty node for a missing token. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  if (node.kind() === "ERROR" || node.text() === "") return [node];
  return node.children().flatMap(findSyntaxErrors);
}

function checkSwiftFiles(paths: string[]): boolean {
  registerDynamicLanguage({ swift });
  const messages = paths.flatMap((path) => {
    const root = parse("swift", readFileSync(path, "utf8")).root();
    return findSyntaxErrors(root).map((node) => {
      const { line, column } = node.range().start;
      return `${path}:${line + 1}:${column + 1}: Swift syntax error`;
    });
  });
  for (const message of messages) console.error(message);
  return messages.length === 0;
}

function checkKotlinFiles(paths: string[]): boolean {
  const { error, status } = spawnSync("ktlint", ["--relative", ...paths], { stdio: "inherit" });
  if (error) throw new Error("ktlint could not be started; it must be on PATH", { cause: error });
  return status === 0;
}

const swiftPaths = findSourcePaths(".swift");
const kotlinPaths = findSourcePaths(".kt");
const isSwiftValid = checkSwiftFiles(swiftPaths);
const isKotlinValid = checkKotlinFiles(kotlinPaths);
console.log(`Checked ${swiftPaths.length} Swift files and ${kotlinPaths.length} Kotlin files.`);
if (!isSwiftValid || !isKotlinValid) process.exitCode = 1;
