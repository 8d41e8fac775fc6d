import { execFile } from "node:child_process";
import { availableParallelism } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import type { HttpServer } from "@filbert/server/http/http-server";
import express from "express";

import { startLoopbackServer } from "../backend/loopback-server";
import { copyCanvasKit } from "./copy-canvaskit";

/** Builds the preview for production and serves it, without a backend. Port 0 selects a free port. */
export async function startProductionPreview(
  outputDirectory: string,
  port: number,
): Promise<HttpServer> {
  copyCanvasKit();
  const exportArguments = [
    "--platform=web",
    // Stack traces and profiles need the function names.
    "--no-minify",
    // Metro's default is one worker on a two-core machine.
    `--max-workers=${availableParallelism()}`,
    `--output-dir=${outputDirectory}`,
  ];
  await promisify(execFile)("npx", ["expo", "export", ...exportArguments], {
    cwd: path.dirname(__dirname),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TYPESCRIPT_SETUP: "1" },
  });
  return startLoopbackServer(express().use(express.static(outputDirectory)), port);
}
