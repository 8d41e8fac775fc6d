import type { Rect } from "@filbert/engine/geometry/rect";
import { create } from "zustand";

export type ReferenceSource =
  | { readonly kind: "artwork" }
  | { readonly kind: "image"; readonly path: string };

interface ReferenceState {
  /** Null while the window is closed. */
  readonly source: ReferenceSource | null;
  /** Where the artist last put the window, in screen points. Null until it is first moved. */
  readonly frame: Rect | null;
}

export const useReferenceStore = create<ReferenceState>(() => ({
  source: null,
  frame: null,
}));

export function closeReference(): void {
  useReferenceStore.setState({ source: null });
}
