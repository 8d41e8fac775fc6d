import type { RequestHandler } from "express";

import type { AssistOutcome } from "./control-client";

/** The real or the fake server, with the controls that the dev panel and tests use. */
export interface DevApi {
  readonly handler: RequestHandler;
  setOutcome(subscriptionId: string, outcome: AssistOutcome): Promise<void>;
  setAssistUsed(subscriptionId: string, assistUsed: number): Promise<void>;
  close?(): Promise<void>;
}
