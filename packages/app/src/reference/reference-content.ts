import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { loadReferenceImage } from "@filbert/engine/gallery/reference-image";
import type { Size } from "@filbert/engine/geometry/rect";
import { drawImage, recordPicture } from "@filbert/engine/graphics/drawing";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import { getImageSize } from "@filbert/engine/graphics/images";
import { getCanvasRect } from "@filbert/engine/tiles/tile-grid";
import type { SkImage, SkPicture } from "@shopify/react-native-skia";
import { t } from "i18next";
import { useEffect, useState } from "react";
import type { SharedValue } from "react-native-reanimated";

import { useArtworkEditor } from "../canvas/artwork-editor-context";
import { createFrameTask } from "../canvas/frame-task";
import { createSharedPicture } from "../canvas/surface/shared-picture";
import {
  createEyedropperSampler,
  type EyedropperSampler,
} from "../canvas/tools/eyedropper-sampler";
import { sampleColor, sampleImageColor } from "../canvas/tools/sample-color";
import { showToast } from "../components/ui/toast";
import { closeReference, type ReferenceSource } from "./reference-store";

/** The window follows a stroke at a lower rate than the canvas, to leave it the frame time. */
const REDRAW_INTERVAL_MS = 100;

export interface ReferenceContent {
  /** Null for the artwork, whose size can change. */
  readonly imageSize: Size | null;
  readonly picture: SharedValue<SkPicture>;
  readonly sampler: EyedropperSampler;
  dispose(): void;
}

/** Draws the tiles that the canvas has composited, so it holds no pixels of its own. */
function createArtworkContent(editor: ArtworkEditor): ReferenceContent {
  const { picture, replacePicture } = createSharedPicture();
  const sampler = createEyedropperSampler(editor.host.graphics, (point) =>
    sampleColor(editor, point),
  );
  let timer: ReturnType<typeof setTimeout> | undefined;
  const redrawTask = createFrameTask(() => replacePicture(editor.screen.recordPicture(1)));
  const unsubscribe = editor.screen.subscribe(() => {
    timer ??= setTimeout(() => {
      timer = undefined;
      redrawTask.schedule();
    }, REDRAW_INTERVAL_MS);
  });
  redrawTask.schedule();
  return {
    imageSize: null,
    picture,
    sampler,
    dispose() {
      unsubscribe();
      clearTimeout(timer);
      redrawTask.cancel();
      sampler.clearSample();
      replacePicture(null);
    },
  };
}

/** Takes ownership of `image`. */
function createImageContent(graphics: Graphics, image: SkImage): ReferenceContent {
  const { picture, replacePicture } = createSharedPicture();
  const sampler = createEyedropperSampler(graphics, (point) =>
    sampleImageColor(graphics, image, point),
  );
  const imageSize = getImageSize(image);
  replacePicture(
    recordPicture(graphics, getCanvasRect(imageSize), (canvas) =>
      drawImage(graphics, canvas, image, { isSmooth: true }),
    ),
  );
  return {
    imageSize,
    picture,
    sampler,
    dispose() {
      sampler.clearSample();
      replacePicture(null);
      image.dispose();
    },
  };
}

async function loadContent(
  editor: ArtworkEditor,
  source: ReferenceSource,
): Promise<ReferenceContent | null> {
  if (source.kind === "artwork") return createArtworkContent(editor);
  try {
    return createImageContent(
      editor.host.graphics,
      await loadReferenceImage(editor.host, source.path),
    );
  } catch (error) {
    console.warn("reference image is unreadable", error);
    return null;
  }
}

/** Returns null while loading. The content is a resource, so it is not a query. */
export function useReferenceContent(source: ReferenceSource): ReferenceContent | null {
  const editor = useArtworkEditor();
  const [content, setContent] = useState<ReferenceContent | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const loading = loadContent(editor, source);
    void loading.then((loadedContent) => {
      if (!isCurrent) return;
      if (loadedContent !== null) return setContent(loadedContent);
      closeReference();
      showToast({ message: t("reference.loadFailed"), isError: true });
    });
    return () => {
      isCurrent = false;
      setContent(null);
      void loading.then((loadedContent) => loadedContent?.dispose());
    };
  }, [editor, source]);

  return content;
}
