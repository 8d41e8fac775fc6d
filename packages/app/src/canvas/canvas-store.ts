import type { BrushTool } from "@filbert/engine/brush/stroke-options";
import type { Symmetry } from "@filbert/engine/brush/symmetry";
import type { Guide } from "@filbert/engine/guides/guide";
import { create } from "zustand";

export type CanvasSheet = "brushes" | "color" | "import" | "layers" | "menu" | "reference";

interface CanvasState {
  /** The brush tool that was selected last. The sliders and the Brush Library apply to it. */
  readonly brushTool: BrushTool;
  readonly symmetry: Symmetry | null;
  /** Replaces the artwork's drawing guide on the screen while it is dragged. */
  readonly guidePreview: Guide | null;
  readonly isMirrored: boolean;
  readonly isGrayscale: boolean;
  readonly isFullScreen: boolean;
  readonly isStylusDown: boolean;
  /** Whether the bar of Fill or of select by color shows all its options. */
  readonly isBarExpanded: boolean;
  readonly openSheet: CanvasSheet | null;
}

/** The modes of the open artwork's canvas. None of them is saved with the artwork. */
export const useCanvasStore = create<CanvasState>(() => ({
  brushTool: "paint",
  symmetry: null,
  guidePreview: null,
  isMirrored: false,
  isGrayscale: false,
  isFullScreen: false,
  isStylusDown: false,
  isBarExpanded: false,
  openSheet: null,
}));

export function resetCanvasStore(): void {
  useCanvasStore.setState(useCanvasStore.getInitialState());
}

export function toggleCanvasMode(
  mode: "isMirrored" | "isGrayscale" | "isFullScreen" | "isBarExpanded",
): void {
  useCanvasStore.setState((state) => ({ [mode]: !state[mode] }));
}

export function closeSheet(): void {
  useCanvasStore.setState({ openSheet: null });
}

export function updateSymmetry(changes: Partial<Symmetry>): void {
  useCanvasStore.setState(({ symmetry }) => ({
    symmetry: symmetry && { ...symmetry, ...changes },
  }));
}
