import { createHash } from "node:crypto";

import type { JobSubmission } from "../services";

/** Tells a retry from a different request that reuses an Idempotency-Key. */
export function computeRequestHash({ request, upload }: JobSubmission): string {
  return createHash("sha256")
    .update(JSON.stringify(request))
    .update(upload ?? "")
    .digest("hex");
}
