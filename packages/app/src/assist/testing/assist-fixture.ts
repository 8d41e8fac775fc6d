import { setAssistControls } from "@filbert/dev/backend/control-client";
import { startDevBackend } from "@filbert/dev/backend/start-dev-backend";
import { createFakeServices } from "@filbert/dev/fakes/fake-services";
import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { createArtwork } from "@filbert/engine/gallery/gallery";
import { paintRect } from "@filbert/engine/testing/paint-rect";
import { afterAll } from "vitest";

import { loadSettings } from "../../settings/settings-store";
import { useAssistStore } from "../assist-store";
import { loadAssistState } from "../cancel-job";

const graphics = await loadGraphics();
const fakeServer = await startDevBackend({ port: 0 });
afterAll(() => fakeServer.close());

/** Returns a Pro artist on the fake server, with an open artwork that has a black square. */
export async function createAssistFixture(assistControls = {}) {
  const services = createFakeServices(graphics, { apiUrl: fakeServer.url });
  await loadSettings(services);
  await loadAssistState(services.keyValueStore);
  services.billing.activatePlan("monthly");
  await setAssistControls(fakeServer.url, services.billing.subscriptionId, assistControls);
  const { id } = await createArtwork(services, {
    title: "Heron",
    layerName: "Lines",
    width: 200,
    height: 100,
    background: "white",
  });
  const editor = await openArtworkEditor(services, id);
  paintRect(editor, { x: 20, y: 20, width: 40, height: 40 }, "black");
  return { services, editor };
}

export function getStoredJob() {
  return useAssistStore.getState().jobs[0];
}
