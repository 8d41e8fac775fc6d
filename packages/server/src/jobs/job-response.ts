import type { AssistJob, AssistMode, JobStatus } from "@filbert/protocol/assist";

export interface JobRecord {
  id: string;
  mode: AssistMode;
  status: JobStatus;
  createdAt: Date;
}

export function createJobResponse({ id, mode, status, createdAt }: JobRecord): AssistJob {
  const job = { id, mode, createdAt: createdAt.toISOString() };
  return status === "done"
    ? { ...job, status, resultUrl: `/assist/jobs/${id}/result` }
    : { ...job, status };
}
