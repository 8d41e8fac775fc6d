import { requireNativeModule } from "expo";
import { Platform } from "react-native";

import { createDeviceBilling } from "./billing";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

const EXPECTED_RECEIPTS = {
  ios: { store: "apple", signedTransaction: "proof" },
  android: { store: "google", purchaseToken: "proof" },
};

test("the StoreBilling module's proof becomes a receipt of the platform's store", async () => {
  const subscription = { state: "active", isAcknowledged: true, proof: "proof" };
  const nativeModules = { StoreBilling: { getSubscriptions: async () => [subscription] } };
  requireNativeModule.mockImplementation((name) => nativeModules[name]);

  const receipt = await createDeviceBilling().getReceipt();

  expect(receipt).toEqual(EXPECTED_RECEIPTS[Platform.OS]);
});
