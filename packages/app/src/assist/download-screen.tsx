import { StorageFullError } from "@filbert/engine/storage/file-store";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { BackendUnreachableError } from "../backend/send-request";
import { Screen } from "../components/ui/screen";
import { ErrorState, PendingState } from "../components/ui/status-view";
import { useServices } from "../services/services-context";
import type { DoneJob } from "./assist-store";
import { receiveResult } from "./job-result";

function getErrorKey(error: Error) {
  if (error instanceof BackendUnreachableError) return "assist.needsConnection";
  if (error instanceof StorageFullError) return "assist.failures.storageFull";
  return "assist.download.tryAgain";
}

/** It has no Cancel button, because the image is counted once its download starts. */
export function DownloadScreen({ job }: { readonly job: DoneJob }) {
  const { t } = useTranslation();
  const services = useServices();
  const download = useQuery({
    queryKey: ["assist-result", job.jobId],
    queryFn: () => receiveResult(services, job).then(() => null),
    gcTime: 0,
  });

  return (
    <Screen title={t("assist.title")} isScrollable={false}>
      {download.isError ? (
        <ErrorState
          title={t("assist.download.failed")}
          message={t(getErrorKey(download.error))}
          onRetry={() => void download.refetch()}
        />
      ) : (
        <PendingState message={t("assist.download.pending")} />
      )}
    </Screen>
  );
}
