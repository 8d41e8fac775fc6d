import { registerApp } from "@filbert/app/src/register-app";
import { createDeviceServices } from "@filbert/app/src/services/device/device-services";
import Constants from "expo-constants";
import type { PropsWithChildren } from "react";

import { getDevApiUrl } from "./api-url";
import type { DevControls } from "./dev-controls";
import { FakeBilling } from "./fakes/billing";
import { DevPanelOverlay } from "./panel/dev-panel-overlay";

const bundlerHost = Constants.expoConfig?.hostUri;
if (bundlerHost === undefined) throw new Error("the dev entry must be loaded from the bundler");

const controls: DevControls = {
  billing: new FakeBilling(),
  apiUrl: getDevApiUrl(bundlerHost),
  network: null,
  storage: null,
  photoLibrary: null,
};

function DevWrapper({ children }: PropsWithChildren) {
  return <DevPanelOverlay controls={controls}>{children}</DevPanelOverlay>;
}

registerApp(createDeviceServices(controls), DevWrapper);
