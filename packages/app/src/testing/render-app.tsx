import path from "node:path";

import { createCanvasKitGraphics } from "@filbert/dev/fakes/canvaskit-graphics";
import { createFakeServices } from "@filbert/dev/fakes/fake-services";
import { render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";

import { ServicesContext } from "../services/services-context";

export function createTestServices() {
  return createFakeServices(createCanvasKitGraphics(globalThis.CanvasKit));
}

/** Renders the whole app at `url`, with its real routes and providers and with real timers. */
export async function renderApp({ url = "/", services = createTestServices() } = {}) {
  await render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext(path.join(__dirname, "../app"))} location={url} />
    </ServicesContext>,
  );
  return services;
}
