import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Paths } from "expo-file-system";
import { selectionAsync } from "expo-haptics";

import type { Billing, StoreAccount } from "../../subscription/billing";
import type { Services } from "../services";
import { createDeviceBilling } from "./billing";
import { createDeviceFileStore } from "./file-store";
import { createDeviceGraphics } from "./graphics";
import { createDeviceOutputServices } from "./output-services";

export function createDeviceServices(
  billing: Billing & StoreAccount = createDeviceBilling(),
): Services {
  return {
    ...createDeviceOutputServices(),
    graphics: createDeviceGraphics(),
    fileStore: createDeviceFileStore(Paths.document),
    keyValueStore: AsyncStorage,
    haptics: { playTick: () => void selectionAsync() },
    billing,
    storeAccount: billing,
    createId: randomUUID,
  };
}
