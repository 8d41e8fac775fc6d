import type { Rect } from "@filbert/engine/geometry/rect";
import { create } from "zustand";

import { INITIAL_FRAME } from "./window-frame";

export type ReferenceSource =
  | { readonly kind: "artwork" }
  | { readonly kind: "image"; readonly path: string };

interface ReferenceState {
  /** Null while the window is closed. */
  readonly source: ReferenceSource | null;
  /** Where the artist last put the window, in screen points. */
  readonly frame: Rect;
}

export const useReferenceStore = create<ReferenceState>(() => ({
  source: null,
  frame: INITIAL_FRAME,
}));

export function closeReference(): void {
  useReferenceStore.setState({ source: null });
}
