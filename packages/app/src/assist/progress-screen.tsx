import { skipToken, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Button } from "../components/ui/button";
import { Screen } from "../components/ui/screen";
import { PendingState } from "../components/ui/status-view";
import { Text } from "../components/ui/text";
import { useServices } from "../services/services-context";
import type { LocalJob } from "./assist-store";
import { cancelJob } from "./cancel-job";
import { POLL_INTERVAL_MS, pollJob } from "./poll-job";

/** Polls the job while it is shown. */
export function ProgressScreen({ job }: { readonly job: LocalJob }) {
  const { t } = useTranslation();
  const services = useServices();
  const isAccepted = job.status === "pending";
  useQuery({
    queryKey: ["assist-job", job.idempotencyKey],
    queryFn: isAccepted ? () => pollJob(services, job).then(() => null) : skipToken,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });

  const footer = (
    <>
      <Text variant="caption" tone="muted" isCentered>
        {t("assist.progress.hint")}
      </Text>
      <Button label={t("common.cancel")} onPress={() => cancelJob(job)} />
    </>
  );

  return (
    <Screen title={t("assist.title")} isScrollable={false} footer={footer}>
      <PendingState
        message={t(isAccepted ? "assist.progress.generating" : "assist.progress.sending")}
      />
    </Screen>
  );
}
