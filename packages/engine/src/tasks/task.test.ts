import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { setBackgroundScheduler, yieldToEventLoop } from "./task";

describe("yielding while timers are stopped", () => {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ["setTimeout"] });
  });

  afterEach(() => {
    setBackgroundScheduler(null);
    vi.useRealTimers();
  });

  it("resumes through the background scheduler", async () => {
    setBackgroundScheduler(setImmediate);

    await expect(yieldToEventLoop()).resolves.toBeUndefined();
  });

  it("resumes a task that was already waiting for a timer", async () => {
    const pendingYield = yieldToEventLoop();

    setBackgroundScheduler(setImmediate);

    await expect(pendingYield).resolves.toBeUndefined();
  });
});
