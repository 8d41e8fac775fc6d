import { registerApp } from "@filbert/app/src/register-app";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { createCanvasKitGraphics } from "../fakes/canvaskit-graphics";
import { createFakeServices } from "../fakes/fake-services";
import { IndexedDbFileStore } from "./indexed-db-file-store";

export async function registerPreviewApp(): Promise<void> {
  const services = {
    ...createFakeServices(createCanvasKitGraphics(globalThis.CanvasKit)),
    fileStore: await IndexedDbFileStore.load(),
    keyValueStore: AsyncStorage,
  };
  window.devControls = { billing: services.billing, storage: services.fileStore };
  window.parent.postMessage("devControlsReady", location.origin);
  registerApp(services);
}
