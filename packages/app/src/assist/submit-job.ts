import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import type { AssistJob, JobRequest } from "@filbert/protocol/assist";
import { ApiError } from "@filbert/protocol/errors";

import { linkSubscription } from "../backend/entitlement-sync";
import type { Services } from "../services/services";
import { createJob } from "./assist-api";
import { isJobCurrent, type LocalJob, storeJob, useAssistStore } from "./assist-store";
import { failJob } from "./cancel-job";
import { getFailureReason } from "./failure-reason";
import { encodeUpload, getUploadSource } from "./upload-image";

/** Sends again after linking the subscription, if the backend does not know it yet. */
async function sendAsSubscriber(
  services: Services,
  sendJob: () => Promise<AssistJob>,
): Promise<AssistJob> {
  try {
    return await sendJob();
  } catch (error) {
    if (!(error instanceof ApiError && error.code === "subscription_required")) throw error;
    await linkSubscription(services);
    return sendJob();
  }
}

/** Starts a job for the artwork. It never rejects: the stored job has the outcome. */
export async function submitJob(
  services: Services,
  editor: ArtworkEditor,
  request: JobRequest,
): Promise<void> {
  const state = editor.store.getState();
  const { width, height, basis } = state.revision;
  const idempotencyKey = services.createId();
  const job: LocalJob = {
    status: "submitting",
    artworkId: state.artwork.id,
    layerId: state.activeLayerId,
    canvas: { width, height, basis },
    idempotencyKey,
    request,
  };
  storeJob(job);

  const upload = new AbortController();
  const unsubscribe = useAssistStore.subscribe(() => {
    if (!isJobCurrent(job)) upload.abort();
  });
  try {
    const source = getUploadSource(state, request.mode);
    const png = source && (await encodeUpload(editor.tileCache, source));
    const { id } = await sendAsSubscriber(services, () =>
      createJob(services.backend, { request, idempotencyKey, png }, upload.signal),
    );
    if (isJobCurrent(job))
      storeJob({ ...job, status: "pending", jobId: id, acceptedAtMs: Date.now() });
  } catch (error) {
    failJob(job, getFailureReason(error));
  } finally {
    unsubscribe();
  }
}
