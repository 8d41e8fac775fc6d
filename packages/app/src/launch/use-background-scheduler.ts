import { setBackgroundScheduler } from "@filbert/engine/tasks/task";
import { useEffect } from "react";
import { AppState, Platform } from "react-native";

function scheduleWhenIdle(callback: () => void): void {
  requestIdleCallback(callback);
}

/** Lets a save finish in the background, where Android stops timers but runs idle callbacks. */
export function useBackgroundScheduler(): void {
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = AppState.addEventListener("change", (appState) => {
      setBackgroundScheduler(appState === "active" ? null : scheduleWhenIdle);
    });
    return () => {
      subscription.remove();
      setBackgroundScheduler(null);
    };
  }, []);
}
