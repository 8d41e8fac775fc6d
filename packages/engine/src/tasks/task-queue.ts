/** Runs asynchronous tasks one at a time, in the order of submission. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  /** A task's rejection goes to its own caller and does not affect later tasks. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => {});
    return result;
  }
}
