import { useEffect, useState } from "react";

/**
 * Shows the recovery screen. Prefer it to throwing from a callback: React Native then drops every
 * queued task, such as the rest of a stroke or the completion of a write that the save awaits.
 */
export function reportFatalError(error: unknown): void {
  ErrorUtils.getGlobalHandler()(error, true);
}

/**
 * Rethrows, while rendering, an uncaught error of a timer, frame or event callback. React Native
 * would terminate the app. The error boundary instead unmounts the canvas, which saves its artwork.
 */
export function useFatalErrorRecovery(): void {
  const [fatalError, setFatalError] = useState<Error | null>(null);

  // The handler outlives the component, so that a second error does not interrupt that save.
  useEffect(() => {
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      console.error(error);
      if (isFatal) setFatalError(new Error("uncaught error outside rendering", { cause: error }));
    });
  }, []);

  if (fatalError !== null) throw fatalError;
}
