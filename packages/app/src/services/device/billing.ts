import { requireNativeModule } from "expo";
import { Linking, Platform } from "react-native";

import type { StoreBillingModule } from "../../../modules/store-billing/store-billing-module";
import { StoreBilling } from "../../subscription/store-billing";

export function createDeviceBilling(): StoreBilling {
  return new StoreBilling({
    nativeModule: requireNativeModule<StoreBillingModule>("StoreBilling"),
    store: Platform.OS === "ios" ? "apple" : "google",
    openUrl: (url) => Linking.openURL(url),
  });
}
