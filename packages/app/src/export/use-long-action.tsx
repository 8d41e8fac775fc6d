import { PsdTooLargeError } from "@filbert/engine/formats/psd-too-large-error";
import { StorageFullError } from "@filbert/engine/storage/file-store";
import { roundProgress, TaskCanceledError, type TaskOptions } from "@filbert/engine/tasks/task";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { createStore } from "zustand";

import { showMessage } from "../components/ui/dialog-requests";
import type { ProgressStore } from "../components/ui/progress-bar";
import { ProgressDialog } from "../components/ui/progress-dialog";

/** Shows a progress dialog, with a Cancel button, for as long as `operation` runs. */
export type RunWithProgress = <Result>(
  title: string,
  operation: (task: TaskOptions) => Promise<Result>,
) => Promise<Result>;

interface LongAction {
  readonly failureTitle: string;
  runAction(runWithProgress: RunWithProgress): Promise<void>;
}

interface Progress {
  readonly title: string;
  readonly progressStore: ProgressStore;
  readonly controller: AbortController;
}

/** Runs one action at a time and reports its failure. Render `progressDialog` in the screen. */
export function useLongAction() {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<Progress | null>(null);
  const activeController = progress?.controller;
  useEffect(() => () => activeController?.abort(), [activeController]);

  async function runWithProgress<Result>(
    title: string,
    operation: (task: TaskOptions) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const progressStore = createStore<number | null>(() => 0);
    setProgress({ title, progressStore, controller });
    return operation({
      signal: controller.signal,
      onProgress: (fraction) => progressStore.setState(roundProgress(fraction)),
    }).finally(() => setProgress(null));
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (action: LongAction) => action.runAction(runWithProgress),
    onError(error, { failureTitle }) {
      if (error instanceof TaskCanceledError) return;
      if (error instanceof PsdTooLargeError) {
        const maxMegabytes = error.maxByteCount / 1e6;
        const message = t("export.failureAdvice.psdTooLarge", { maxMegabytes });
        void showMessage({ title: failureTitle, message });
        return;
      }
      const cause = error instanceof StorageFullError ? "storageFull" : "other";
      if (cause === "other") console.error("long action failed", error);
      void showMessage({ title: failureTitle, message: t(`export.failureAdvice.${cause}`) });
    },
  });

  function startAction(action: LongAction): void {
    if (!isPending) mutate(action);
  }

  const progressDialog = progress && (
    <ProgressDialog
      title={progress.title}
      progressStore={progress.progressStore}
      onCancel={() => progress.controller.abort()}
    />
  );
  return { startAction, progressDialog };
}
