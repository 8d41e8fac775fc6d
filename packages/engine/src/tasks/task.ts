import { interpolateValue } from "../geometry/scalar";

/** Longest run of synchronous work before the event loop gets a turn. */
export const TIME_SLICE_MS = 12;

/** Cancellation and progress reporting for a long operation. */
export interface TaskOptions {
  readonly signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
}

export class TaskCanceledError extends Error {
  constructor() {
    super("the task's abort signal was triggered");
    this.name = "TaskCanceledError";
  }
}

export function throwIfCanceled({ signal }: TaskOptions): void {
  if (signal?.aborted) throw new TaskCanceledError();
}

/** Rounds down to whole percent, so that a progress bar is not updated after every time slice. */
export function roundProgress(fraction: number): number {
  return Math.floor(fraction * 100) / 100;
}

type Scheduler = (callback: () => void) => void;

const pendingYields = new Set<() => void>();
let backgroundScheduler: Scheduler | null = null;
let sliceDeadlineMs: number | null = null;

/**
 * Makes tasks resume through `scheduler` rather than a timer, until it is set to null. Android
 * stops timers in the background, where a save would otherwise stall until the app is killed.
 */
export function setBackgroundScheduler(scheduler: Scheduler | null): void {
  backgroundScheduler = scheduler;
  for (const resumeTask of pendingYields) scheduler?.(resumeTask);
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    function resumeTask(): void {
      pendingYields.delete(resumeTask);
      sliceDeadlineMs = null;
      resolve();
    }

    pendingYields.add(resumeTask);
    if (backgroundScheduler === null) setTimeout(resumeTask, 0);
    else backgroundScheduler(resumeTask);
  });
}

/** Returns options whose progress from 0 to 1 maps to the range from `start` to `end`. */
export function getSubtaskOptions(options: TaskOptions, start: number, end: number): TaskOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(interpolateValue(start, end, fraction)),
  };
}

/**
 * Returns the deadline of the current time slice, starting one if needed. Tasks share a slice until
 * the event loop's next turn, so that a chain of short tasks also yields.
 */
function joinTimeSlice(): number {
  if (sliceDeadlineMs === null) {
    sliceDeadlineMs = performance.now() + TIME_SLICE_MS;
    void yieldToEventLoop();
  }
  return sliceDeadlineMs;
}

/** Returns a function that throws when canceled and, once per time slice, reports and yields. */
export function createCheckpoint(options: TaskOptions): (fraction: number) => Promise<void> {
  let lastReportMs = performance.now();
  return async (fraction) => {
    if (performance.now() - lastReportMs >= TIME_SLICE_MS) {
      lastReportMs = performance.now();
      options.onProgress?.(fraction);
    }
    if (performance.now() >= joinTimeSlice()) {
      await yieldToEventLoop();
      joinTimeSlice();
    }
    throwIfCanceled(options);
  };
}

/** Processes `items` in order, yielding to the event loop after each time slice. */
export async function processInSlices<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void | Promise<void>,
  options: TaskOptions = {},
): Promise<void> {
  const passCheckpoint = createCheckpoint(options);
  for (const [index, item] of items.entries()) {
    await passCheckpoint(index / items.length);
    await processItem(item);
  }
  throwIfCanceled(options);
  options.onProgress?.(1);
}
