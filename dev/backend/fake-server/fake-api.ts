import { createApiRouter } from "@filbert/server/http/api-router";
import { hashModeratorToken } from "@filbert/server/http/authentication";

import type { DevApi } from "../dev-api";
import { DEV_MODERATOR_TOKEN } from "../moderator-token";
import { MemoryAccountService } from "./memory-accounts";
import { MemoryJobService } from "./memory-jobs";
import { MemoryReportService } from "./memory-reports";
import { MemoryState } from "./memory-state";

/** The real routes and validation over in-memory services, with no database, model or store. */
export function createFakeApi(): DevApi {
  const state = new MemoryState();
  const services = {
    accounts: new MemoryAccountService(state),
    jobs: new MemoryJobService(state),
    reports: new MemoryReportService(state),
    checkHealth: async () => true,
  };
  return {
    handler: createApiRouter(services, [hashModeratorToken(DEV_MODERATOR_TOKEN)]),
    async setOutcome(subscriptionId, outcome) {
      state.getSubscription(subscriptionId).outcome = outcome;
      services.jobs.applyOutcomes();
    },
    async setAssistUsed(subscriptionId, assistUsed) {
      state.getSubscription(subscriptionId).usedCount = assistUsed;
    },
  };
}
