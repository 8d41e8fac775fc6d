import { FRAME_RATE } from "@filbert/engine/timelapse/timeline";
import { useEffect, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

interface PlaybackState {
  /** In video frames. Fractional while playing. */
  readonly position: number;
  readonly isPlaying: boolean;
}

export interface Playback {
  /** The position changes at every frame, so only the components that show it subscribe. */
  readonly store: StoreApi<PlaybackState>;
  readonly isPlaying: boolean;
  togglePlayback(): void;
  seekToFrame(frameIndex: number): void;
}

/** Plays from the first video frame at once, and stops on the last one. */
export function usePlayback(frameCount: number, speed: number): Playback {
  const lastFrameIndex = frameCount - 1;
  const [store] = useState(() =>
    createStore<PlaybackState>(() => ({ position: 0, isPlaying: true })),
  );
  const isPlaying = useStore(store, (state) => state.isPlaying);

  useEffect(() => {
    if (!isPlaying) return;
    let previousTimeMs: number | null = null;

    function advancePosition(timeMs: number): void {
      const elapsedSeconds = (timeMs - (previousTimeMs ?? timeMs)) / 1000;
      previousTimeMs = timeMs;
      requestId = requestAnimationFrame(advancePosition);
      store.setState((state) => {
        if (!state.isPlaying) return state;
        const position = Math.min(
          state.position + elapsedSeconds * FRAME_RATE * speed,
          lastFrameIndex,
        );
        return { position, isPlaying: position < lastFrameIndex };
      });
    }

    let requestId = requestAnimationFrame(advancePosition);
    return () => cancelAnimationFrame(requestId);
  }, [store, isPlaying, speed, lastFrameIndex]);

  function togglePlayback(): void {
    const { position } = store.getState();
    store.setState({ position: position === lastFrameIndex ? 0 : position, isPlaying: !isPlaying });
  }

  function seekToFrame(frameIndex: number): void {
    store.setState({ position: frameIndex, isPlaying: false });
  }

  return { store, isPlaying, togglePlayback, seekToFrame };
}
