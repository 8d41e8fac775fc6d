import { useMutation, useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useNavigation } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { fetchEntitlement } from "../backend/entitlement-sync";
import { useArtworkEditor } from "../canvas/artwork-editor-context";
import { Button, ButtonRow } from "../components/ui/button";
import { confirmAction } from "../components/ui/dialog-requests";
import { leaveScreen, Screen } from "../components/ui/screen";
import { showToast } from "../components/ui/toast";
import { PreviewLayout } from "../components/ui/preview-layout";
import { checkLayerLimit } from "../layers/layer-limit";
import { useServices } from "../services/services-context";
import type { DownloadedJob } from "./assist-store";
import { discardResult, getResultPath } from "./job-result";
import { useRemainingImageCount } from "./quota";
import { ReportSheet } from "./report-sheet";
import { addResultLayer } from "./result-layer";

export function ResultScreen({ job }: { readonly job: DownloadedJob }) {
  const { t } = useTranslation();
  const { backend, fileStore } = useServices();
  const navigation = useNavigation();
  const editor = useArtworkEditor();
  const remainingCount = useRemainingImageCount();
  const [reportedJobId, setReportedJobId] = useState<string | null>(null);
  useQuery({ queryKey: ["assist-quota", job.jobId], queryFn: () => fetchEntitlement(backend) });

  const addition = useMutation({
    mutationFn: () => addResultLayer(editor, job, t(`assist.modes.${job.request.mode}.layerName`)),
    onSuccess() {
      // After Back during the edit, leaving again would close the canvas.
      if (navigation.isFocused()) leaveScreen();
    },
    onError: () => showToast({ message: t("assist.result.addFailed"), isError: true }),
  });

  function addLayer(): void {
    if (checkLayerLimit(editor.store.getState().revision)) addition.mutate();
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("assist.result.discardTitle"),
      message: t("assist.result.discardMessage"),
      confirmLabel: t("assist.result.discard"),
      isDestructive: true,
    });
    if (isConfirmed) await discardResult(fileStore, job);
  }

  return (
    <>
      <Screen title={t("assist.title")} isScrollable={false}>
        <PreviewLayout
          pictureSize={job.canvas}
          pictureLabel={t("assist.result.preview")}
          renderPicture={() => (
            <Image
              source={fileStore.getUri(getResultPath(job))}
              cachePolicy="none"
              contentFit="fill"
              style={{ flex: 1 }}
            />
          )}
          caption={t("assist.remaining", { count: remainingCount })}
          actions={
            <Button
              label={t("assist.result.add")}
              variant="primary"
              isPending={addition.isPending}
              onPress={addLayer}
            />
          }
        >
          <ButtonRow>
            <Button
              label={t("assist.result.discard")}
              icon={Trash}
              isFlexible
              isDisabled={addition.isPending}
              onPress={() => void confirmDiscard()}
            />
            <Button
              label={t("assist.result.report")}
              icon={Flag}
              isFlexible
              onPress={() => setReportedJobId(job.jobId)}
            />
          </ButtonRow>
        </PreviewLayout>
      </Screen>
      <ReportSheet jobId={reportedJobId} onClose={() => setReportedJobId(null)} />
    </>
  );
}
