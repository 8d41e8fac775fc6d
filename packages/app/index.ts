import { registerApp } from "./src/register-app";
import { createDeviceServices } from "./src/services/device/device-services";

registerApp(createDeviceServices());
