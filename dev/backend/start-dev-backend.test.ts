import { expect, it, onTestFinished } from "vitest";

import { setAssistControls } from "./control-client";
import { startDevBackend } from "./start-dev-backend";

async function startFakeBackend() {
  const backend = await startDevBackend({ port: 0 });
  onTestFinished(() => backend.close());
  return backend;
}

it("starts the fake server on loopback when there is no database address", async () => {
  const { kind, url } = await startFakeBackend();

  expect([kind, new URL(url).hostname]).toEqual(["fake", "127.0.0.1"]);
});

it("allows a cross-origin request with a bearer token", async () => {
  const { url } = await startFakeBackend();

  const { headers } = await fetch(`${url}/assist/jobs`, { method: "OPTIONS" });

  expect(headers.get("Access-Control-Allow-Origin")).toBe("*");
  expect(headers.get("Access-Control-Allow-Headers")).toContain("Authorization");
});

it("rejects a used count above the quota", async () => {
  const { url } = await startFakeBackend();

  await expect(setAssistControls(url, "id", { assistUsed: 81 })).rejects.toThrow("HTTP 400");
});
