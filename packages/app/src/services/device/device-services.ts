import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Paths } from "expo-file-system";
import { selectionAsync } from "expo-haptics";

import type { Billing, StoreAccount } from "../../subscription/billing";
import type { Services } from "../services";
import { createDeviceBackendConnection } from "./backend-connection";
import { createDeviceFileStore } from "./file-store";
import { createDeviceGraphics } from "./graphics";
import { deviceImportServices } from "./import-services";
import { createDeviceOutputServices } from "./output-services";

interface DeviceOptions {
  readonly apiUrl: string;
  readonly billing: Billing & StoreAccount;
}

export function createDeviceServices({ apiUrl, billing }: DeviceOptions): Services {
  return {
    ...deviceImportServices,
    ...createDeviceOutputServices(),
    graphics: createDeviceGraphics(),
    fileStore: createDeviceFileStore(Paths.document),
    keyValueStore: AsyncStorage,
    backend: createDeviceBackendConnection(apiUrl),
    haptics: { playTick: () => void selectionAsync() },
    billing,
    storeAccount: billing,
    createId: randomUUID,
  };
}
