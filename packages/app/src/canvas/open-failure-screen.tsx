import { ArtworkVersionError } from "@filbert/engine/storage/storage-errors";
import { useTranslation } from "react-i18next";

import { Button } from "../components/ui/button";
import { Screen } from "../components/ui/screen";
import { ErrorState } from "../components/ui/status-view";
import { useArtworkRecovery } from "../gallery/use-artwork-recovery";

interface OpenFailureScreenProps {
  readonly artworkId: string;
  readonly error: unknown;
  readonly onRetry: () => void;
}

export function OpenFailureScreen({ artworkId, error, onRetry }: OpenFailureScreenProps) {
  const { t } = useTranslation();
  const { startRecovery, progressDialog } = useArtworkRecovery(artworkId);
  const title = t("canvas.open.failedTitle");
  return (
    <>
      <Screen title={t("canvas.surface")} isScrollable={false}>
        {error instanceof ArtworkVersionError ? (
          <ErrorState title={title} message={t("canvas.open.newerVersion")} />
        ) : (
          <ErrorState title={title} message={t("canvas.open.damaged")} onRetry={onRetry}>
            <Button
              variant="primary"
              label={t("gallery.recovery.action")}
              onPress={startRecovery}
            />
          </ErrorState>
        )}
      </Screen>
      {progressDialog}
    </>
  );
}
