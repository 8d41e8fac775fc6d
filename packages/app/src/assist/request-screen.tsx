import { jobRequestSchema } from "@filbert/protocol/assist";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useSubscriptionLink } from "../backend/use-subscription-link";
import { useArtworkEditor } from "../canvas/artwork-editor-context";
import { Button } from "../components/ui/button";
import { Screen } from "../components/ui/screen";
import { Text } from "../components/ui/text";
import { useServices } from "../services/services-context";
import { useIsFeatureLocked } from "../subscription/entitlement-store";
import { type FailedJob, removeJob } from "./assist-store";
import { QuotaCard } from "./quota-card";
import { type RequestDraft, RequestForm } from "./request-form";
import { startGeneration } from "./start-generation";
import { getUploadSource, isRevisionBlank } from "./upload-image";

interface RequestScreenProps {
  readonly draft: RequestDraft;
  readonly failedJob?: FailedJob;
  readonly onDraftChange: (draft: RequestDraft) => void;
}

export function RequestScreen({ draft, failedJob, onDraftChange }: RequestScreenProps) {
  const { t } = useTranslation();
  const services = useServices();
  const editor = useArtworkEditor();
  const editorState = useStore(editor.store);
  const isLocked = useIsFeatureLocked("studioAssist");
  const { isBackendReachable } = useSubscriptionLink();

  const { width, height } = editorState.revision;
  const request = jobRequestSchema.safeParse({ ...draft, aspectRatio: width / height }).data;
  const source = getUploadSource(editorState, draft.mode);
  const isSourceBlank = source !== null && isRevisionBlank(source.revision);
  const canGenerate = isBackendReachable && request !== undefined && !isSourceBlank;

  function changeDraft(changes: Partial<RequestDraft>): void {
    onDraftChange({ ...draft, ...changes });
    if (failedJob) removeJob(failedJob);
  }

  const footer = (
    <>
      {!isBackendReachable && (
        <Text aria-live="polite" tone="muted" isCentered>
          {t("assist.needsConnection")}
        </Text>
      )}
      {isBackendReachable && failedJob && (
        <Text role="alert" tone="error" isCentered>
          {t(`assist.failures.${failedJob.reason}`)}
        </Text>
      )}
      <Button
        label={t("assist.generate")}
        icon={Sparkles}
        variant="primary"
        isLocked={isLocked}
        isDisabled={!canGenerate}
        onPress={() => request && void startGeneration(services, editor, request)}
      />
    </>
  );

  return (
    <Screen title={t("assist.title")} footer={footer}>
      <RequestForm draft={draft} isSourceBlank={isSourceBlank} onChange={changeDraft} />
      {!isLocked && <QuotaCard />}
    </Screen>
  );
}
