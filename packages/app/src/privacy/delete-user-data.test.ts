import { listArtworks } from "@filbert/engine/gallery/gallery";
import { expect, test } from "vitest";

import { createAssistFixture } from "../assist/testing/assist-fixture";
import { linkSubscription } from "../backend/entitlement-sync";
import { BackendUnreachableError } from "../backend/send-request";
import { useSettingsStore } from "../settings/settings-store";
import { deleteUserData } from "./delete-user-data";

test("deleting replaces the anonymous ID", async () => {
  const { services } = await createAssistFixture();
  const { anonId } = useSettingsStore.getState();

  await deleteUserData(services, { keepArtworks: true });

  expect(useSettingsStore.getState().anonId).not.toBe(anonId);
});

test.each([
  { keepArtworks: true, expectedCount: 1 },
  { keepArtworks: false, expectedCount: 0 },
])("keepArtworks $keepArtworks leaves $expectedCount", async ({ keepArtworks, expectedCount }) => {
  const { services } = await createAssistFixture();

  await deleteUserData(services, { keepArtworks });

  expect(await listArtworks(services)).toHaveLength(expectedCount);
});

test("nothing changes on the device without the server's confirmation", async () => {
  const { services } = await createAssistFixture();
  const { anonId } = useSettingsStore.getState();
  services.backend.network.setOffline(true);

  await expect(deleteUserData(services, { keepArtworks: false })).rejects.toThrow(
    BackendUnreachableError,
  );

  expect(useSettingsStore.getState().anonId).toBe(anonId);
  expect(await listArtworks(services)).toHaveLength(1);
});

test("the subscription and its quota carry over to the new ID", async () => {
  const { services } = await createAssistFixture({ assistUsed: 12 });
  await linkSubscription(services);

  await deleteUserData(services, { keepArtworks: true });

  expect(await linkSubscription(services)).toMatchObject({ tier: "pro", assistUsed: 12 });
});
