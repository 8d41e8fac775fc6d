import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { parseArgs } from "node:util";

import { API_PORT_OFFSET } from "../api-url";
import { startDevBackend } from "../backend/start-dev-backend";
import { copyCanvasKit } from "./copy-canvaskit";

const projectDirectory = path.dirname(__dirname);

const BACKEND_DESCRIPTIONS = {
  real: "the real server on DATABASE_URL, with fake models and stores",
  fake: "the fake server, because DATABASE_URL is not set",
};

function spawnExpo(expoArguments: string[]): ChildProcess {
  const polyfillPath = require.resolve("./node-20-polyfills.js");
  const nodeArguments = ["--require", polyfillPath, require.resolve("expo/bin/cli")];
  return spawn(process.execPath, [...nodeArguments, ...expoArguments], {
    cwd: projectDirectory,
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TYPESCRIPT_SETUP: "1" },
  });
}

async function main(): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
  const previewPort = Number(process.env.PORT ?? 8081);
  copyCanvasKit();

  const backend = await startDevBackend({
    host: isLan ? "0.0.0.0" : "127.0.0.1",
    port: previewPort + API_PORT_OFFSET,
    databaseUrl: process.env.DATABASE_URL,
  });
  console.log(`Backend: ${backend.url} (${BACKEND_DESCRIPTIONS[backend.kind]})`);
  console.log(`Filbert preview: http://localhost:${previewPort}`);

  const expo = spawnExpo(["start", isLan ? "--lan" : "--localhost", "--port", `${previewPort}`]);
  process.on("SIGTERM", () => expo.kill());
  await once(expo, "exit");
  await backend.close();
  process.exit(expo.exitCode);
}

void main();
