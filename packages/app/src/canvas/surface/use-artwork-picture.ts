import { NEAREST_SAMPLING_MIN_SCALE } from "@filbert/engine/compositor/screen-composite";
import type { ViewTransform } from "@filbert/engine/view/view-transform";
import type { SkPicture } from "@shopify/react-native-skia";
import { useEffect, useState } from "react";
import { AppState, PixelRatio } from "react-native";
import { type SharedValue, useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useArtworkEditor } from "../artwork-editor-context";
import { recordOpenArtwork } from "../canvas-preferences";
import { createFrameTask } from "../frame-task";
import { createSharedPicture } from "./shared-picture";

/** Returns the composite, which is recorded again at most once a frame and without a render. */
export function useArtworkPicture(view: SharedValue<ViewTransform>): SharedValue<SkPicture> {
  const editor = useArtworkEditor();
  const pixelRatio = PixelRatio.get();
  const [{ picture, replacePicture }] = useState(createSharedPicture);
  const [{ schedule: scheduleRedraw, cancel: cancelRedraw }] = useState(() =>
    createFrameTask(() => {
      const nextPicture = editor.screen.recordNextFrame(view.get().scale * pixelRatio);
      if (nextPicture !== null) replacePicture(nextPicture);
      // Tiles are decoded when first drawn, so only a complete picture proves that the artwork opens.
      if (editor.screen.isCurrent) recordOpenArtwork(editor.store.getState().artwork.id);
    }),
  );

  useEffect(() => {
    scheduleRedraw();
    const unsubscribe = editor.screen.subscribe(scheduleRedraw);
    // The system can discard the view's surface in the background.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") scheduleRedraw();
    });
    return () => {
      unsubscribe();
      subscription.remove();
      cancelRedraw();
      replacePicture(null);
    };
  }, [editor, scheduleRedraw, cancelRedraw, replacePicture]);

  useAnimatedReaction(
    () => view.get().scale * pixelRatio >= NEAREST_SAMPLING_MIN_SCALE,
    (isMagnified, wasMagnified) => {
      if (isMagnified !== wasMagnified) scheduleOnRN(scheduleRedraw);
    },
  );

  return picture;
}
