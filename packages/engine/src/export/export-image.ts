import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import { renderComposite } from "../compositor/scaled-composite";
import type { ArtworkEditor } from "../editor/artwork-editor";
import type { Graphics } from "../graphics/graphics";
import { getImageSize, renderImage } from "../graphics/images";
import type { TaskOptions } from "../tasks/task";

interface FlattenOptions extends TaskOptions {
  readonly maxSide: number;
  readonly isTransparent: boolean;
}

/** Returns `image` drawn over white, and disposes `image`. */
export function flattenOntoWhite(graphics: Graphics, image: SkImage): SkImage {
  const opaqueImage = renderImage(graphics, getImageSize(image), (canvas) => {
    canvas.clear(graphics.skia.Color("white"));
    canvas.drawImage(image, 0, 0);
  });
  image.dispose();
  return opaqueImage;
}

/** Returns the editor's current picture as one image, which the caller disposes. */
export async function renderArtworkImage(
  editor: ArtworkEditor,
  options: FlattenOptions,
): Promise<SkImage> {
  const { artwork, revision } = editor.store.getState();
  const background = options.isTransparent ? "transparent" : artwork.background;
  const image = await renderComposite(editor.tileCache, revision, { ...options, background });
  // White is added afterward, because as a backdrop it would change the result of blend modes.
  const needsFlattening = background === "transparent" && !options.isTransparent;
  return needsFlattening ? flattenOntoWhite(editor.host.graphics, image) : image;
}

export async function encodeArtworkPng(
  editor: ArtworkEditor,
  options: FlattenOptions,
): Promise<Uint8Array> {
  const image = await renderArtworkImage(editor, options);
  return editor.host.graphics.encodePng(image).finally(() => image.dispose());
}
