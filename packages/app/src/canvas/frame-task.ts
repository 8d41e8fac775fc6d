import { catchTileReadError } from "@filbert/engine/tiles/tile-read-error";

import { reportFatalError } from "../launch/fatal-errors";

interface FrameTask {
  /** Schedules the callback for the next animation frame, unless it is scheduled already. */
  schedule(): void;
  /** Runs a scheduled callback now. */
  flush(): void;
  cancel(): void;
}

export function createFrameTask(callback: () => void): FrameTask {
  let frameId: number | null = null;

  function cancelFrame(): void {
    if (frameId !== null) cancelAnimationFrame(frameId);
    frameId = null;
  }

  function flushFrame(): void {
    if (frameId === null) return;
    cancelFrame();
    // Frame tasks only draw previews, and the editor reports an unreadable tile itself.
    catchTileReadError(callback);
  }

  function handleFrame(): void {
    try {
      flushFrame();
    } catch (error) {
      reportFatalError(error);
    }
  }

  function scheduleFrame(): void {
    frameId ??= requestAnimationFrame(handleFrame);
  }

  return { schedule: scheduleFrame, flush: flushFrame, cancel: cancelFrame };
}
