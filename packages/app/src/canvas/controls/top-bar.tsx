import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Redo from "lucide-react-native/icons/redo-2";
import Scan from "lucide-react-native/icons/scan";
import Shapes from "lucide-react-native/icons/shapes";
import Undo from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { createStore, useStore } from "zustand";

import { Capsule } from "../../components/ui/capsule";
import { IconButton } from "../../components/ui/icon-button";
import { leaveScreen } from "../../components/ui/screen";
import { showToast } from "../../components/ui/toast";
import { useArtworkEditor } from "../artwork-editor-context";
import { useCanvasPreferences } from "../canvas-preferences";
import type { ToolController } from "../tool-controller";
import { PalmGuard } from "./palm-guard";

const NO_PENDING_EDIT_STORE = createStore(() => false);

interface TopBarProps {
  readonly controller: ToolController;
  readonly onFitToScreen: () => void;
  /** Goes between the two capsules. */
  readonly children: ReactNode;
}

export function TopBar({ controller, onFitToScreen, children }: TopBarProps) {
  const { t } = useTranslation();
  const editor = useArtworkEditor();
  const canUndo = useStore(editor.store, (state) => state.canUndo);
  const pendingEditStore = useStore(controller.store, ({ tool }) => tool.pendingEditStore);
  const hasPendingEdit = useStore(pendingEditStore ?? NO_PENDING_EDIT_STORE);
  const canRedo = useStore(editor.store, (state) => state.canRedo);
  const isShapeSnapEnabled = useCanvasPreferences((state) => state.isShapeSnapEnabled);

  function toggleShapeSnap() {
    useCanvasPreferences.setState({ isShapeSnapEnabled: !isShapeSnapEnabled });
    showToast({ message: t(isShapeSnapEnabled ? "canvas.shapeSnapOff" : "canvas.shapeSnapOn") });
  }

  return (
    <View pointerEvents="box-none" style={styles.bar}>
      <PalmGuard>
        <Capsule>
          <IconButton
            icon={ChevronLeft}
            label={t("canvas.gallery")}
            onPress={() => controller.runAfterCommit(leaveScreen)}
          />
          <IconButton
            icon={Undo}
            label={t("canvas.undo")}
            isDisabled={!canUndo && !hasPendingEdit}
            onPress={() => controller.undo()}
          />
          <IconButton
            icon={Redo}
            label={t("canvas.redo")}
            isDisabled={!canRedo}
            onPress={() => controller.redo()}
          />
        </Capsule>
      </PalmGuard>
      {children}
      <PalmGuard>
        <Capsule>
          <IconButton
            icon={Shapes}
            label={t("canvas.shapeSnap")}
            isSelected={isShapeSnapEnabled}
            onPress={toggleShapeSnap}
          />
          <IconButton icon={Scan} label={t("canvas.fitToScreen")} onPress={onFitToScreen} />
          <IconButton
            icon={Ellipsis}
            label={t("canvas.menu.title")}
            onPress={() => controller.openSheet("menu")}
          />
        </Capsule>
      </PalmGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", justifyContent: "space-between" },
});
