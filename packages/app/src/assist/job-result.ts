import { getArtworkPath } from "@filbert/engine/storage/artwork-paths";
import type { FileStore } from "@filbert/engine/storage/file-store";
import { writeFile } from "@filbert/engine/storage/write-file";

import type { Services } from "../services/services";
import { downloadResult } from "./assist-api";

import {
  type DoneJob,
  type DownloadedJob,
  isJobCurrent,
  removeJob,
  storeJob,
} from "./assist-store";
import { failJob } from "./cancel-job";

/** The file is inside the artwork's directory, so that it is deleted with the artwork. */
export function getResultPath({ artworkId, jobId }: DoneJob | DownloadedJob): string {
  return getArtworkPath(artworkId, `assist/${jobId}.png`);
}

/**
 * Downloads the result, and keeps it until the artist adds or discards it. The backend never
 * refunds a result that was requested, so a lost connection or a full disk rejects and leaves the
 * job for another attempt.
 */
export async function receiveResult({ backend, fileStore }: Services, job: DoneJob): Promise<void> {
  const png = await downloadResult(backend, job.resultUrl);
  if (png === null) return failJob(job, "resultExpired");
  const path = getResultPath(job);
  await fileStore.deletePath(path);
  await writeFile(fileStore, path, png);
  if (isJobCurrent(job)) storeJob({ ...job, status: "downloaded" });
  else await fileStore.deletePath(path);
}

export async function discardResult(fileStore: FileStore, job: DownloadedJob): Promise<void> {
  removeJob(job);
  await fileStore.deletePath(getResultPath(job));
}
