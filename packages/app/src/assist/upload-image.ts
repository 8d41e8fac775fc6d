import { isolateLayer, type Revision } from "@filbert/engine/artwork/revision";
import { renderComposite } from "@filbert/engine/compositor/scaled-composite";
import type { EditorState } from "@filbert/engine/editor/editor-state";
import type { TileCache } from "@filbert/engine/tiles/tile-cache";
import type { AssistMode } from "@filbert/protocol/assist";
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_SIDE_PX } from "@filbert/protocol/limits";

/** At this size, even incompressible RGBA pixels fit in MAX_UPLOAD_BYTES. */
const FALLBACK_SIDE_PX = 1400;

/** Returns what `mode` sends: the canvas, the active layer, or nothing. */
export function getUploadRevision(
  { revision, activeLayerId }: EditorState,
  mode: AssistMode,
): Revision | null {
  if (mode === "reference") return null;
  return mode === "style" ? revision : isolateLayer(revision, activeLayerId);
}

export function isRevisionBlank({ layers }: Revision): boolean {
  return layers.every((layer) => !layer.visible || layer.bitmap.size === 0);
}

async function encodeComposite(
  tileCache: TileCache,
  revision: Revision,
  maxSide: number,
): Promise<Uint8Array> {
  const image = await renderComposite(tileCache, revision, { background: "white", maxSide });
  return tileCache.graphics.encodePng(image).finally(() => image.dispose());
}

/** Returns `revision` on white, as a PNG within the backend's upload limits. */
export async function encodeUpload(tileCache: TileCache, revision: Revision): Promise<Uint8Array> {
  const png = await encodeComposite(tileCache, revision, MAX_UPLOAD_SIDE_PX);
  if (png.length <= MAX_UPLOAD_BYTES) return png;
  return encodeComposite(tileCache, revision, FALLBACK_SIDE_PX);
}
