import { registerApp } from "@filbert/app/src/register-app";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { getDevApiUrl } from "../api-url";
import { createCanvasKitGraphics } from "../fakes/canvaskit-graphics";
import { createFakeServices } from "../fakes/fake-services";
import { loadSampleArtworks } from "../samples/load-samples";
import { browserImportPicker } from "./browser-file-picker";
import { createBrowserOutputServices } from "./browser-output-services";
import { IndexedDbFileStore } from "./indexed-db-file-store";

export async function registerPreviewApp(): Promise<void> {
  const graphics = createCanvasKitGraphics(globalThis.CanvasKit);
  const fileStore = await IndexedDbFileStore.load();
  const apiUrl = getDevApiUrl(location.host);
  const services = {
    ...createFakeServices(graphics, { fileStore, apiUrl }),
    ...createBrowserOutputServices(graphics, fileStore),
    importPicker: browserImportPicker,
    keyValueStore: AsyncStorage,
  };
  window.devControls = {
    billing: services.billing,
    apiUrl,
    network: services.backend.network,
    storage: fileStore,
    photoLibrary: services.photoLibrary,
    loadSampleArtworks: () => loadSampleArtworks(services, apiUrl),
  };
  window.parent.postMessage("devControlsReady", location.origin);
  registerApp(services);
}
