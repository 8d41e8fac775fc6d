import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import type { JobRequest } from "@filbert/protocol/assist";
import { t } from "i18next";

import { confirmAction } from "../components/ui/dialog-requests";
import { checkLayerLimit } from "../layers/layer-limit";
import type { Services } from "../services/services";
import { getTierLimits } from "../subscription/entitlement-store";
import { openPaywall } from "../subscription/open-paywall";
import { isFeatureLocked } from "../subscription/tier-limits";
import { useAssistStore } from "./assist-store";
import { submitJob } from "./submit-job";

async function requestUploadConsent(): Promise<boolean> {
  if (useAssistStore.getState().hasUploadConsent) return true;
  const hasUploadConsent = await confirmAction({
    title: t("assist.consent.title"),
    message: t("assist.consent.message"),
    confirmLabel: t("assist.consent.confirm"),
  });
  useAssistStore.setState({ hasUploadConsent });
  return hasUploadConsent;
}

/** Submits `request` if the tier, the layer limit and the artist's consent allow it. */
export async function startGeneration(
  services: Services,
  editor: ArtworkEditor,
  request: JobRequest,
): Promise<void> {
  if (isFeatureLocked(getTierLimits(), "studioAssist")) return openPaywall("studioAssist");
  if (!checkLayerLimit(editor.store.getState().revision)) return;
  if (request.mode !== "reference" && !(await requestUploadConsent())) return;
  await submitJob(services, editor, request);
}
