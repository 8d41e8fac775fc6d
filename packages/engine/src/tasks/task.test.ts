import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { processInSlices, setBackgroundScheduler, yieldToEventLoop } from "./task";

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

describe("processInSlices", () => {
  let nowMs = 0;

  beforeEach(() => {
    vi.spyOn(performance, "now").mockImplementation(() => nowMs);
  });

  afterEach(() => vi.restoreAllMocks());

  it("yields during a chain of tasks that are each shorter than a time slice", async () => {
    const timerCallback = vi.fn();
    setTimeout(timerCallback, 0);

    for (let taskIndex = 0; taskIndex < 3; taskIndex++) {
      await processInSlices([10], (durationMs) => void (nowMs += durationMs));
    }

    expect(timerCallback).toHaveBeenCalled();
  });

  it("reports progress while its items wait for other threads", async () => {
    const onProgress = vi.fn();

    async function waitForItem(durationMs) {
      await yieldToEventLoop();
      nowMs += durationMs;
    }
    await processInSlices([20, 20], waitForItem, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});
