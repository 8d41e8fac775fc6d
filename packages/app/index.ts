import { registerApp } from "./src/register-app";
import { createDeviceBilling } from "./src/services/device/billing";
import { createDeviceServices } from "./src/services/device/device-services";

// app.config.js refuses a release build without this setting.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";

registerApp(createDeviceServices({ apiUrl, billing: createDeviceBilling() }));
