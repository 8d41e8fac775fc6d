import type { BackendConnection } from "../backend/backend-connection";
import { fetchEntitlement } from "../backend/entitlement-sync";
import type { KeyValueStore } from "../services/services";
import { cancelRequest } from "./assist-api";
import {
  isJobCurrent,
  type LocalJob,
  queueCancellation,
  removeJob,
  storeJob,
  useAssistStore,
} from "./assist-store";
import type { FailureReason } from "./failure-reason";

export function cancelJob(job: LocalJob): void {
  queueCancellation(job);
  removeJob(job);
}

/** Cancels the job of an artwork that was deleted, whose result nobody can receive. */
export function cancelArtworkJob(artworkId: string): void {
  const artworkJob = useAssistStore.getState().jobs.find((job) => job.artworkId === artworkId);
  if (artworkJob !== undefined) cancelJob(artworkJob);
}

/** Also cancels the job on the backend, so that an image the artist never saw is not counted. */
export function failJob(job: LocalJob, reason: FailureReason): void {
  if (!isJobCurrent(job)) return;
  queueCancellation(job);
  storeJob({ ...job, status: "failed", reason });
}

export async function sendCancellations(backend: BackendConnection): Promise<void> {
  const sentKeys = useAssistStore.getState().canceledKeys;
  for (const key of sentKeys) await cancelRequest(backend, key);
  await fetchEntitlement(backend);
  useAssistStore.setState(({ canceledKeys }) => ({
    canceledKeys: canceledKeys.filter((key) => !sentKeys.includes(key)),
  }));
}

/** Loads the stored jobs. An upload does not survive a restart, so its job fails. */
export async function loadAssistState(keyValueStore: KeyValueStore): Promise<void> {
  await useAssistStore.loadState(keyValueStore);
  for (const job of useAssistStore.getState().jobs) {
    if (job.status === "submitting") failJob(job, "failed");
  }
}
