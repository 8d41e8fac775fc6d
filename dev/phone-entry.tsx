import { registerApp } from "@filbert/app/src/register-app";
import { createDeviceServices } from "@filbert/app/src/services/device/device-services";

import { FakeBilling } from "./fakes/billing";

registerApp(createDeviceServices(new FakeBilling()));
