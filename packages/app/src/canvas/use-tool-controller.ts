import { t } from "i18next";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { dismissToast, showToast } from "../components/ui/toast";
import { useServices } from "../services/services-context";
import { useIsFeatureLocked } from "../subscription/entitlement-store";
import { useArtworkEditor } from "./artwork-editor-context";
import { resetCanvasStore, useCanvasStore } from "./canvas-store";
import { ToolController } from "./tool-controller";
import { createTool } from "./tools/create-tool";

function reportToolError(error: unknown): void {
  console.error("canvas tool failed", error);
  showToast({ message: t("canvas.notices.editFailed"), isError: true });
}

/** Creates the screen's tool controller and ties it to the app's state and the subscription. */
export function useToolController(): ToolController {
  const editor = useArtworkEditor();
  const services = useServices();
  const [controller] = useState(
    () => new ToolController({ editor, services, createTool, onError: reportToolError }),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") controller.runAfterCommit(() => void editor.flush());
    });
    return () => {
      subscription.remove();
      controller.dispose();
      resetCanvasStore();
      // The action of a notice would otherwise outlive the editor.
      dismissToast();
    };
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

  return controller;
}
