import { vi } from "vitest";

import { paintRect } from "../../testing/paint-rect";
import { readCompositePixel } from "../../testing/pixels";
import { openFileCopy } from "../../testing/test-editor";

export const CANVAS_RECT = { x: 0, y: 0, width: 64, height: 64 };
export const RED = [255, 0, 0, 255];
export const BLUE = [0, 0, 255, 255];

export async function readStoredPixel(editor) {
  return readCompositePixel(await openFileCopy(editor), 5, 5);
}

export async function paintAndFlush(editor, cssColor) {
  paintRect(editor, CANVAS_RECT, cssColor);
  await editor.flush();
}

export function installFakeClock() {
  vi.useFakeTimers({ shouldAdvanceTime: true, toFake: ["Date", "setTimeout", "clearTimeout"] });
}
