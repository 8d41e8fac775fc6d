import "../i18n/i18next";
import { StorageFullError } from "@filbert/engine/storage/file-store";
import { throwIfCanceled } from "@filbert/engine/tasks/task";
import { afterEach, expect, test, vi } from "vitest";

import { dismissToast, useToastStore } from "../components/ui/toast";
import { TaskRunner } from "./task-runner";

afterEach(() => {
  vi.useRealTimers();
  dismissToast();
});

test("progress shows from a quarter second into a task until its end", async () => {
  vi.useFakeTimers();
  const runner = new TaskRunner();
  const fractions = [];
  runner.progressStore.subscribe((fraction) => fractions.push(fraction));

  await runner.runTask(({ onProgress }) => {
    onProgress(0.1);
    vi.advanceTimersByTime(300);
    onProgress(0.6);
  });

  expect(fractions).toEqual([0.6, null]);
});

test("a canceled task shows no error", async () => {
  const runner = new TaskRunner();

  const task = runner.runTask(throwIfCanceled);
  runner.cancelTasks();
  await task;

  expect(useToastStore.getState().toast).toBeNull();
});

test("a task that fills the disk says so", async () => {
  await new TaskRunner().runTask(() => Promise.reject(new StorageFullError("tile.png")));

  expect(useToastStore.getState().toast.message).toMatch("enough storage");
});
