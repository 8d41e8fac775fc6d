import { hashModeratorToken } from "@filbert/server/http/authentication";

import type { AssistOutcome } from "../control-client";
import { DEV_MODERATOR_TOKEN } from "../moderator-token";
import { startFakeGooglePlay } from "./fake-google-play";
import { startFakeModels } from "./fake-models";

/** All local clients share one address, so tests and benchmarks would exceed the default limits. */
const RAISED_RATE_LIMIT = "100000000";

/** Starts the fake models and store. `environment` has every server setting but `DATABASE_URL`. */
export async function startFakeProviders(getOutcome: (jobId: string) => Promise<AssistOutcome>) {
  const models = await startFakeModels(getOutcome);
  const googlePlay = await startFakeGooglePlay();
  return {
    environment: {
      ...googlePlay.environment,
      IMAGE_MODEL_URL: models.url,
      MODERATION_MODEL_URL: models.url,
      HMAC_SECRET: "dev-hmac-secret-for-local-use-only",
      MODERATOR_TOKEN_HASHES: hashModeratorToken(DEV_MODERATOR_TOKEN),
      ADDRESS_READS_PER_MINUTE: RAISED_RATE_LIMIT,
      ADDRESS_WRITES_PER_MINUTE: RAISED_RATE_LIMIT,
      ADDRESS_REPORTS_PER_HOUR: RAISED_RATE_LIMIT,
      SUBSCRIPTION_JOBS_PER_HOUR: RAISED_RATE_LIMIT,
    },
    async close(): Promise<void> {
      await Promise.all([models.close(), googlePlay.close()]);
    },
  };
}
