import { readdirSync } from "node:fs";

import { listArtworks } from "@filbert/engine/gallery/gallery";
import { expect, onTestFinished, test } from "vitest";

import { startDevBackend } from "../backend/start-dev-backend";
import { createFakeServices } from "../fakes/fake-services";
import { loadGraphics } from "../fakes/node-graphics";
import { restoreSampleArtworks } from "./restore-samples";

test("each sample file adds one artwork to the gallery", async () => {
  const fileNames = readdirSync(__dirname).filter((fileName) => fileName.endsWith(".zip"));
  const services = createFakeServices(await loadGraphics());
  const backend = await startDevBackend({ port: 0 });
  onTestFinished(() => backend.close());

  await restoreSampleArtworks(services, backend.url);

  expect(await listArtworks(services)).toHaveLength(fileNames.length);
});
