import type { Background } from "@filbert/engine/artwork/artwork";
import { isolateLayer, type Revision } from "@filbert/engine/artwork/revision";
import { renderComposite } from "@filbert/engine/compositor/scaled-composite";
import type { EditorState } from "@filbert/engine/editor/editor-state";
import type { TileCache } from "@filbert/engine/tiles/tile-cache";
import type { AssistMode } from "@filbert/protocol/assist";
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_SIDE_PX } from "@filbert/protocol/limits";

import { flattenImage } from "./flatten-image";

/** At this size, even incompressible RGBA pixels fit in MAX_UPLOAD_BYTES. */
const FALLBACK_SIDE_PX = 1400;

interface UploadSource {
  readonly revision: Revision;
  readonly background: Background;
}

/** Returns what `mode` sends: the canvas, the active layer, or nothing. */
export function getUploadSource(
  { artwork, revision, activeLayerId }: EditorState,
  mode: AssistMode,
): UploadSource | null {
  if (mode === "reference") return null;
  if (mode === "style") return { revision, background: artwork.background };
  return { revision: isolateLayer(revision, activeLayerId), background: "transparent" };
}

export function isRevisionBlank({ layers }: Revision): boolean {
  return layers.every((layer) => !layer.visible || layer.bitmap.size === 0);
}

async function encodeComposite(
  tileCache: TileCache,
  { revision, background }: UploadSource,
  maxSide: number,
): Promise<Uint8Array> {
  const composite = await renderComposite(tileCache, revision, { background, maxSide });
  const image = flattenImage(tileCache.graphics, composite);
  composite.dispose();
  return tileCache.graphics.encodePng(image).finally(() => image.dispose());
}

/** Returns `source` as an opaque PNG within the backend's upload limits. */
export async function encodeUpload(
  tileCache: TileCache,
  source: UploadSource,
): Promise<Uint8Array> {
  const png = await encodeComposite(tileCache, source, MAX_UPLOAD_SIDE_PX);
  if (png.length <= MAX_UPLOAD_BYTES) return png;
  return encodeComposite(tileCache, source, FALLBACK_SIDE_PX);
}
