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

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns options whose progress from 0 to 1 maps to the range from `start` to `end`. */
export function getSubtaskOptions(options: TaskOptions, start: number, end: number): TaskOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(interpolateValue(start, end, fraction)),
  };
}

/** Returns a function that throws when canceled and, once per time slice, reports and yields. */
export function createCheckpoint(options: TaskOptions): (fraction: number) => Promise<void> {
  let sliceStartMs = performance.now();
  return async (fraction) => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      options.onProgress?.(fraction);
      await yieldToEventLoop();
      sliceStartMs = performance.now();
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
