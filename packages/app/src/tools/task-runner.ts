import { MissingReferenceLayerError } from "@filbert/engine/fill/sampling";
import { StorageFullError } from "@filbert/engine/storage/file-store";
import { roundProgress, TaskCanceledError, type TaskOptions } from "@filbert/engine/tasks/task";
import { TaskQueue } from "@filbert/engine/tasks/task-queue";
import { t } from "i18next";
import { createStore } from "zustand";

import { showToast } from "../components/ui/toast";

/** A shorter task shows no progress, so that the bar does not flicker. */
const PROGRESS_DELAY_MS = 250;

function reportTaskError(error: unknown): void {
  if (error instanceof TaskCanceledError) return;
  if (error instanceof MissingReferenceLayerError) {
    showToast({ message: t("tools.fill.missingReference") });
  } else if (error instanceof StorageFullError) {
    showToast({ message: t("tools.storageFull"), isError: true });
  } else {
    console.error("tool task failed", error);
    showToast({ message: t("tools.failed"), isError: true });
  }
}

/** Runs a tool's long tasks one at a time, with progress, cancellation and a notice on failure. */
export class TaskRunner {
  /** The completed fraction of the running task, or null while there is no progress to show. */
  readonly progressStore = createStore<number | null>(() => null);
  private readonly queue = new TaskQueue();
  private abortController = new AbortController();

  /** The promise never rejects. */
  runTask(task: (options: TaskOptions) => void | Promise<void>): Promise<void> {
    const { signal } = this.abortController;
    return this.queue.runTask(async () => {
      const startMs = performance.now();
      try {
        await task({
          signal,
          onProgress: (fraction) => {
            if (performance.now() - startMs > PROGRESS_DELAY_MS)
              this.progressStore.setState(roundProgress(fraction));
          },
        });
      } catch (error) {
        reportTaskError(error);
      }
      this.progressStore.setState(null);
    });
  }

  /** Aborts the signal of the running task and of every queued one. */
  cancelTasks(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
  }

  waitUntilIdle(): Promise<void> {
    return this.runTask(() => {});
  }
}
