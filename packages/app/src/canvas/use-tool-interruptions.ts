import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { useIsFeatureLocked } from "../subscription/entitlement-store";
import { useArtworkEditor } from "./artwork-editor-context";
import { useCanvasStore } from "./canvas-store";
import type { ToolController } from "./tool-controller";

/** Commits and saves when the app leaves the foreground, and ends Pro tools when Pro expires. */
export function useToolInterruptions(controller: ToolController): void {
  const editor = useArtworkEditor();
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") controller.runAfterCommit(() => void editor.flush());
    });
    return () => subscription.remove();
  }, [controller, editor]);

  const toolId = useStore(controller.store, (state) => state.toolId);
  const isSymmetryLocked = useIsFeatureLocked("symmetry");
  const isAdjustLocked = useIsFeatureLocked("adjustments");
  const isToolLocked =
    (toolId === "symmetry" && isSymmetryLocked) || (toolId === "adjust" && isAdjustLocked);
  useEffect(() => {
    if (isSymmetryLocked) useCanvasStore.setState({ symmetry: null });
    if (isToolLocked) controller.exitTool();
  }, [controller, isSymmetryLocked, isToolLocked]);
}
