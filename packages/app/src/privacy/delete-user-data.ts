import { deleteArtwork, listArtworks } from "@filbert/engine/gallery/gallery";

import { useAssistStore } from "../assist/assist-store";
import { sendRequest } from "../backend/send-request";
import type { Services } from "../services/services";
import { updateSettings } from "../settings/settings-store";

/** Deletes the server's records. Nothing changes on the device unless the server confirms. */
export async function deleteUserData(
  services: Services,
  { keepArtworks }: { readonly keepArtworks: boolean },
): Promise<void> {
  await sendRequest(services.backend, { method: "DELETE", url: "/me" });

  updateSettings({ anonId: services.createId() });
  useAssistStore.setState(({ jobs }) => ({
    hasUploadConsent: false,
    canceledKeys: [],
    jobs: jobs.filter((job) => keepArtworks && job.status === "downloaded"),
  }));
  if (keepArtworks) return;
  for (const { id } of await listArtworks(services)) await deleteArtwork(services, id);
}
