import { openTimelapse, type Timelapse } from "@filbert/engine/timelapse/timelapse";
import { FRAME_RATE, getVideoFrameCount } from "@filbert/engine/timelapse/timeline";
import { useQuery } from "@tanstack/react-query";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import ImageDown from "lucide-react-native/icons/image-down";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useArtworkEditor } from "../canvas/artwork-editor-context";
import { Button } from "../components/ui/button";
import { Row } from "../components/ui/row";
import { Screen } from "../components/ui/screen";
import { Sheet } from "../components/ui/sheet";
import { ErrorState, PendingState } from "../components/ui/status-view";
import type { Destination } from "../export/deliver-file";
import { useLongAction } from "../export/use-long-action";
import { useServices } from "../services/services-context";
import { useIsFeatureLocked } from "../subscription/entitlement-store";
import { openPaywall } from "../subscription/open-paywall";
import { deliverVideo } from "./deliver-video";
import { TimelapsePlayer } from "./timelapse-player";

export function TimelapseScreen() {
  const { t } = useTranslation();
  const editor = useArtworkEditor();
  const { id, updatedAt } = useStore(editor.store, (state) => state.artwork);
  const query = useQuery({
    queryKey: ["timelapse", id, updatedAt],
    queryFn: ({ signal }) => openTimelapse(editor, { signal }),
    staleTime: "static",
    gcTime: 0,
  });
  if (query.isSuccess) return <LoadedTimelapseScreen timelapse={query.data} />;
  return (
    <Screen title={t("timelapse.title")} isScrollable={false}>
      {query.isError ? (
        <ErrorState title={t("timelapse.loadFailed")} onRetry={() => void query.refetch()} />
      ) : (
        <PendingState />
      )}
    </Screen>
  );
}

function LoadedTimelapseScreen({ timelapse }: { readonly timelapse: Timelapse }) {
  const { t } = useTranslation();
  const services = useServices();
  const artwork = useStore(useArtworkEditor().store, (state) => state.artwork);
  const isVideoLocked = useIsFeatureLocked("timelapseVideo");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { startAction, progressDialog } = useLongAction();
  const seconds = Math.round(getVideoFrameCount(timelapse.pictureCount) / FRAME_RATE);

  function startExport(destination: Destination): void {
    setIsSheetOpen(false);
    startAction({
      failureTitle: t("timelapse.exportFailed"),
      runAction: (runWithProgress) =>
        deliverVideo(services, {
          timelapse,
          artworkTitle: artwork.title,
          destination,
          runWithProgress,
        }),
    });
  }

  const exportButton = (
    <Button
      label={t("timelapse.exportVideo")}
      icon={Clapperboard}
      variant={isVideoLocked ? "secondary" : "primary"}
      isLocked={isVideoLocked}
      onPress={() => (isVideoLocked ? openPaywall("timelapseVideo") : setIsSheetOpen(true))}
    />
  );

  return (
    <>
      <Screen title={t("timelapse.title")} isScrollable={false}>
        <TimelapsePlayer
          timelapse={timelapse}
          strokeCount={artwork.strokeCount}
          actions={exportButton}
        />
      </Screen>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("timelapse.exportVideo")}
        detail={t("timelapse.videoDetail", { seconds })}
        layout="rows"
      >
        <Row
          label={t("export.saveToPhotos")}
          icon={ImageDown}
          onPress={() => startExport("photos")}
        />
        <Row label={t("export.share")} icon={Share} onPress={() => startExport("share")} />
      </Sheet>
      {progressDialog}
    </>
  );
}
