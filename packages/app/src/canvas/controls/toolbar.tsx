import Brush from "lucide-react-native/icons/brush";
import Eraser from "lucide-react-native/icons/eraser";
import Lasso from "lucide-react-native/icons/lasso";
import Layers from "lucide-react-native/icons/layers";
import PaintBucket from "lucide-react-native/icons/paint-bucket";
import Pointer from "lucide-react-native/icons/pointer";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { useColorStore } from "../../color/color-store";
import { Capsule } from "../../components/ui/capsule";
import { IconButton } from "../../components/ui/icon-button";
import type { ToolId } from "../canvas-tool";
import { isBrushTool, type ToolController } from "../tool-controller";
import { PalmGuard } from "./palm-guard";

const TOOLBAR_TOOLS = [
  { toolId: "paint", icon: Brush },
  { toolId: "smudge", icon: Pointer },
  { toolId: "erase", icon: Eraser },
  { toolId: "fill", icon: PaintBucket },
  { toolId: "lasso", icon: Lasso },
] as const;

export function Toolbar({ controller }: { readonly controller: ToolController }) {
  const { t } = useTranslation();
  const selectedToolId = useStore(controller.store, (state) => state.toolId);

  function handleToolPress(toolId: ToolId) {
    if (toolId !== selectedToolId) controller.selectTool(toolId);
    else if (isBrushTool(toolId)) controller.openSheet("brushes");
    else controller.exitTool();
  }

  return (
    <PalmGuard>
      <Capsule role="toolbar">
        {TOOLBAR_TOOLS.map(({ toolId, icon }) => (
          <IconButton
            key={toolId}
            icon={icon}
            label={t(`canvas.tools.${toolId}`)}
            isSelected={toolId === selectedToolId}
            onPress={() => handleToolPress(toolId)}
          />
        ))}
        <IconButton
          icon={Layers}
          label={t("canvas.layers")}
          onPress={() => controller.openSheet("layers")}
        />
        <ColorButton onPress={() => controller.openSheet("color")} />
      </Capsule>
    </PalmGuard>
  );
}

function ColorButton({ onPress }: { readonly onPress: () => void }) {
  const { t } = useTranslation();
  const color = useColorStore((state) => state.color);
  return (
    <Pressable
      role="button"
      aria-label={t("canvas.color")}
      aria-valuetext={color}
      onPress={onPress}
      style={({ pressed }) => [styles.colorButton, pressed && styles.pressed]}
    >
      <View style={[styles.swatch, { backgroundColor: color }]} />
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  colorButton: {
    borderRadius: theme.radius.pill,
    height: theme.size.control,
    padding: theme.space.sm,
    width: theme.size.control,
  },
  pressed: { backgroundColor: theme.colors.pressedFill },
  swatch: {
    borderColor: theme.colors.sliderFill,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    flex: 1,
  },
}));
