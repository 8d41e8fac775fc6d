import { registerApp } from "@filbert/app/src/register-app";
import { createDeviceServices } from "@filbert/app/src/services/device/device-services";
import type { PropsWithChildren } from "react";

import type { DevControls } from "./dev-controls";
import { FakeBilling } from "./fakes/billing";
import { DevPanelOverlay } from "./panel/dev-panel-overlay";

const controls: DevControls = { billing: new FakeBilling(), storage: null, photoLibrary: null };

function DevWrapper({ children }: PropsWithChildren) {
  return <DevPanelOverlay controls={controls}>{children}</DevPanelOverlay>;
}

registerApp(createDeviceServices(controls.billing), DevWrapper);
