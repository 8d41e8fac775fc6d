import { FRAME_RATE } from "@filbert/engine/timelapse/timeline";
import { useEffect, useState } from "react";

interface PlaybackState {
  /** In video frames. Fractional while playing. */
  readonly position: number;
  readonly isPlaying: boolean;
}

/** Plays from the first video frame at once, and stops on the last one. */
export function usePlayback(frameCount: number, speed: number) {
  const lastFrameIndex = frameCount - 1;
  const [{ position, isPlaying }, setState] = useState<PlaybackState>({
    position: 0,
    isPlaying: true,
  });

  useEffect(() => {
    if (!isPlaying) return;
    let previousTimeMs: number | null = null;

    function advancePosition(timeMs: number): void {
      const elapsedSeconds = (timeMs - (previousTimeMs ?? timeMs)) / 1000;
      previousTimeMs = timeMs;
      setState((state) => {
        if (!state.isPlaying) return state;
        const nextPosition = Math.min(
          state.position + elapsedSeconds * FRAME_RATE * speed,
          lastFrameIndex,
        );
        return { position: nextPosition, isPlaying: nextPosition < lastFrameIndex };
      });
      requestId = requestAnimationFrame(advancePosition);
    }

    let requestId = requestAnimationFrame(advancePosition);
    return () => cancelAnimationFrame(requestId);
  }, [isPlaying, speed, lastFrameIndex]);

  function togglePlayback(): void {
    setState({ position: position === lastFrameIndex ? 0 : position, isPlaying: !isPlaying });
  }

  function seekToFrame(frameIndex: number): void {
    setState({ position: frameIndex, isPlaying: false });
  }

  return { frameIndex: Math.floor(position), isPlaying, togglePlayback, seekToFrame };
}
