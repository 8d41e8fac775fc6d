import { deleteStagedArtworks } from "@filbert/engine/storage/staging";
import { t } from "i18next";

import { loadAssistState } from "../assist/cancel-job";
import { showToast } from "../components/ui/toast";
import type { Services } from "../services/services";
import { loadPreferences } from "../settings/load-preferences";
import { createRetryingStore } from "../state/retrying-key-value-store";
import { loadFonts } from "../styles/fonts";
import { useEntitlementStore } from "../subscription/entitlement-store";

function reportWriteFailure(): void {
  showToast({ message: t("launch.preferencesNotSaved"), isError: true });
}

async function deleteAbandonedFiles({ fileStore, temporaryFiles }: Services): Promise<void> {
  await deleteStagedArtworks(fileStore);
  temporaryFiles.deleteStaleFiles();
}

/** Loads everything that the first screen depends on. */
export async function initializeApp(services: Services): Promise<void> {
  const keyValueStore = createRetryingStore(services.keyValueStore, reportWriteFailure);
  await Promise.all([
    loadFonts(),
    loadAssistState(keyValueStore),
    // A file that cannot be deleted must not block the launch. The next launch tries again.
    deleteAbandonedFiles(services).catch(() => {}),
    loadPreferences({ ...services, keyValueStore }),
    useEntitlementStore.loadState(keyValueStore),
  ]);
}
