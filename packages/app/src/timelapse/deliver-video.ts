import { exportVideo } from "@filbert/engine/timelapse/export-video";
import type { Timelapse } from "@filbert/engine/timelapse/timelapse";
import { t } from "i18next";

import { deliverFile, type Destination } from "../export/deliver-file";
import type { RunWithProgress } from "../export/use-long-action";
import type { Services } from "../services/services";
import { getTierLimits } from "../subscription/entitlement-store";
import { isFeatureLocked } from "../subscription/tier-limits";

interface VideoDelivery {
  readonly timelapse: Timelapse;
  readonly artworkTitle: string;
  readonly destination: Destination;
  readonly runWithProgress: RunWithProgress;
}

export async function deliverVideo(services: Services, delivery: VideoDelivery): Promise<void> {
  if (isFeatureLocked(getTierLimits(), "timelapseVideo")) {
    throw new Error("timelapseVideo is locked in the current tier");
  }
  const { graphics, videoEncoder } = services;
  await deliverFile(services, {
    destination: delivery.destination,
    title: t("timelapse.fileTitle", { title: delivery.artworkTitle }),
    fileType: "mp4",
    writeContent: ({ uri }) =>
      delivery.runWithProgress(t("timelapse.exporting"), (task) =>
        exportVideo(delivery.timelapse, { ...task, graphics, videoEncoder, uri }),
      ),
  });
}
