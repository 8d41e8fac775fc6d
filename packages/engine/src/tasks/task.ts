/** Longest run of synchronous work before the event loop gets a turn. */
const TIME_SLICE_MS = 12;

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

/** Processes `items` in order, yielding to the event loop after each time slice. */
export async function processInSlices<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void | Promise<void>,
  options: TaskOptions = {},
): Promise<void> {
  let sliceStartMs = performance.now();
  for (const [index, item] of items.entries()) {
    throwIfCanceled(options);
    await processItem(item);
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) continue;
    options.onProgress?.((index + 1) / items.length);
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  }
  throwIfCanceled(options);
  options.onProgress?.(1);
}
