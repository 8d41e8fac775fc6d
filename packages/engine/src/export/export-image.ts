import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import { renderComposite } from "../compositor/scaled-composite";
import type { ArtworkEditor } from "../editor/artwork-editor";
import type { TaskOptions } from "../tasks/task";

interface ArtworkImageOptions extends TaskOptions {
  readonly maxSide: number;
  readonly isTransparent: boolean;
}

/** Returns the editor's current picture as one image, which the caller disposes. */
export function renderArtworkImage(
  editor: ArtworkEditor,
  options: ArtworkImageOptions,
): Promise<SkImage> {
  const { artwork, revision } = editor.store.getState();
  return renderComposite(editor.tileCache, revision, {
    ...options,
    background: options.isTransparent ? "transparent" : artwork.background,
    isOpaque: !options.isTransparent,
    cache: editor.screen,
  });
}

export async function encodeArtworkPng(
  editor: ArtworkEditor,
  options: ArtworkImageOptions,
): Promise<Uint8Array> {
  const image = await renderArtworkImage(editor, options);
  return editor.host.graphics.encodePng(image).finally(() => image.dispose());
}
