import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import { type AssistJob, assistJobSchema } from "@filbert/protocol/assist";
import { type EntitlementResponse, entitlementResponseSchema } from "@filbert/protocol/entitlement";

import { createFakeReceipt, type FakeSubscription } from "./fake-receipt";

const POLL_INTERVAL_MS = 25;
const REFERENCE_FIELDS = { mode: "reference", prompt: "a red fox" };

type JobFields = Record<string, string | Buffer>;

/** An API client with its own bearer token and fake subscription, for tests and benchmarks. */
export class TestUser {
  constructor(
    readonly apiUrl: string,
    readonly id: string = randomUUID(),
    readonly subscriptionId: string = randomUUID(),
  ) {}

  sendRequest(method: string, path: string, body?: object): Promise<Response> {
    return fetch(this.apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${this.id}`, "Content-Type": "application/json" },
      body: body && JSON.stringify(body),
    });
  }

  sendReceipt(overrides: Partial<FakeSubscription> = {}): Promise<Response> {
    const receipt = createFakeReceipt({
      subscriptionId: this.subscriptionId,
      plan: "monthly",
      periodEnd: "2100-01-01T00:00:00.000Z",
      ...overrides,
    });
    return this.sendRequest("PUT", "/me/entitlement", receipt);
  }

  sendJob(
    fields: JobFields = REFERENCE_FIELDS,
    idempotencyKey: string = randomUUID(),
  ): Promise<Response> {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      body.set(name, typeof value === "string" ? value : new Blob([new Uint8Array(value)]));
    }
    return fetch(`${this.apiUrl}/assist/jobs`, {
      method: "POST",
      headers: { Authorization: `Bearer ${this.id}`, "Idempotency-Key": idempotencyKey },
      body,
    });
  }

  cancelRequest(idempotencyKey: string): Promise<Response> {
    return this.sendRequest("DELETE", `/assist/requests/${idempotencyKey}`);
  }

  async getEntitlement(): Promise<EntitlementResponse> {
    const response = await this.sendRequest("GET", "/me/entitlement");
    return entitlementResponseSchema.parse(await response.json());
  }

  async getUsedCount(): Promise<number> {
    return (await this.getEntitlement()).assistUsed;
  }

  async createJob(fields?: JobFields, idempotencyKey?: string): Promise<AssistJob> {
    const response = await this.sendJob(fields, idempotencyKey);
    if (!response.ok) throw new Error(`POST /assist/jobs failed: ${await response.text()}`);
    return assistJobSchema.parse(await response.json());
  }

  async getJob(jobId: string): Promise<AssistJob> {
    const response = await this.sendRequest("GET", `/assist/jobs/${jobId}`);
    return assistJobSchema.parse(await response.json());
  }

  /** Polls until the job is no longer pending, which the server's job timeout guarantees. */
  async waitForJob(jobId: string): Promise<AssistJob> {
    let job = await this.getJob(jobId);
    while (job.status === "pending") {
      await setTimeout(POLL_INTERVAL_MS);
      job = await this.getJob(jobId);
    }
    return job;
  }

  async runJob(fields?: JobFields, idempotencyKey?: string): Promise<AssistJob> {
    const { id } = await this.createJob(fields, idempotencyKey);
    return this.waitForJob(id);
  }
}

export async function createProUser(apiUrl: string, subscriptionId?: string): Promise<TestUser> {
  const user = new TestUser(apiUrl, randomUUID(), subscriptionId);
  const response = await user.sendReceipt();
  if (!response.ok) throw new Error(`PUT /me/entitlement failed: ${await response.text()}`);
  return user;
}
