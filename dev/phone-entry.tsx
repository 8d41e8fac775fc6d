import { registerApp } from "@filbert/app/src/register-app";
import { createDeviceServices } from "@filbert/app/src/services/device/device-services";
import Constants from "expo-constants";
import type { PropsWithChildren } from "react";

import { getDevApiUrl } from "./api-url";
import type { DevControls } from "./dev-controls";
import { FakeBilling } from "./fakes/billing";
import { DevPanelOverlay } from "./panel/dev-panel-overlay";
import { loadSampleArtworks } from "./samples/load-samples";

const bundlerHost = Constants.expoConfig?.hostUri;
if (bundlerHost === undefined) throw new Error("the dev entry must be loaded from the bundler");

const billing = new FakeBilling();
const apiUrl = getDevApiUrl(bundlerHost);
const services = createDeviceServices({ billing, apiUrl });

const controls: DevControls = {
  billing,
  apiUrl,
  network: null,
  storage: null,
  photoLibrary: null,
  loadSampleArtworks: () => loadSampleArtworks(services, apiUrl),
};

function DevWrapper({ children }: PropsWithChildren) {
  return <DevPanelOverlay controls={controls}>{children}</DevPanelOverlay>;
}

registerApp(services, DevWrapper);
