import { getVisibleGuide } from "@filbert/engine/guides/guide-commands";
import { router } from "expo-router";
import Contrast from "lucide-react-native/icons/contrast";
import Crop from "lucide-react-native/icons/crop";
import Film from "lucide-react-native/icons/film";
import Grid from "lucide-react-native/icons/grid-3x3";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Maximize from "lucide-react-native/icons/maximize-2";
import Move from "lucide-react-native/icons/move";
import Palette from "lucide-react-native/icons/palette";
import PictureInPicture from "lucide-react-native/icons/picture-in-picture-2";
import ScanLine from "lucide-react-native/icons/scan-line";
import Share from "lucide-react-native/icons/share";
import Sliders from "lucide-react-native/icons/sliders-horizontal";
import Sparkles from "lucide-react-native/icons/sparkles";
import SquareCenterline from "lucide-react-native/icons/square-centerline-dashed-horizontal";
import TrianglesCenterline from "lucide-react-native/icons/triangles-centerline-dashed-vertical";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Sheet } from "../../components/ui/sheet";
import { checkLayerLimit } from "../../layers/layer-limit";
import { useReferenceStore } from "../../reference/reference-store";
import { useTierLimits } from "../../subscription/entitlement-store";
import { openPaywall } from "../../subscription/open-paywall";
import { isFeatureLocked, type ProFeature } from "../../subscription/tier-limits";
import { useArtworkEditor } from "../artwork-editor-context";
import { closeSheet, toggleCanvasMode, useCanvasStore } from "../canvas-store";
import type { ToolController } from "../tool-controller";
import { MenuSection, MenuTile } from "./menu-tile";

/** Every control that is not on the toolbar. */
export function CanvasMenu({ controller }: { readonly controller: ToolController }) {
  const { t } = useTranslation();
  const editor = useArtworkEditor();
  const limits = useTierLimits();
  const isOpen = useCanvasStore((state) => state.openSheet === "menu");
  const isMirrored = useCanvasStore((state) => state.isMirrored);
  const isGrayscale = useCanvasStore((state) => state.isGrayscale);
  const hasSymmetry = useCanvasStore((state) => state.symmetry !== null);
  const hasGuide = useStore(editor.store, (state) => getVisibleGuide(state.revision) !== null);
  const hasReference = useReferenceStore((state) => state.source !== null);

  function openScreen(screen: "assist" | "timelapse" | "export") {
    router.navigate(`/artwork/${editor.store.getState().artwork.id}/${screen}`);
  }

  function addImage() {
    if (checkLayerLimit(editor.store.getState().revision)) controller.openSheet("import");
  }

  function getActionProps(action: () => void, feature?: ProFeature) {
    const isLocked = feature !== undefined && isFeatureLocked(limits, feature);
    function onPress() {
      if (isLocked) return openPaywall(feature);
      closeSheet();
      action();
    }
    return { isLocked, onPress };
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={t("canvas.menu.title")}>
      <MenuSection title={t("canvas.menu.tools")}>
        <MenuTile
          icon={Move}
          label={t("canvas.tools.transform")}
          {...getActionProps(() => controller.selectTool("transform"))}
        />
        <MenuTile
          icon={Sliders}
          label={t("canvas.tools.adjust")}
          {...getActionProps(() => controller.selectTool("adjust"), "adjustments")}
        />
        <MenuTile
          icon={SquareCenterline}
          label={t("canvas.tools.symmetry")}
          isSelected={hasSymmetry}
          {...getActionProps(() => controller.selectTool("symmetry"), "symmetry")}
        />
        <MenuTile
          icon={Grid}
          label={t("canvas.tools.guides")}
          isSelected={hasGuide}
          {...getActionProps(() => controller.selectTool("guides"))}
        />
      </MenuSection>
      <MenuSection title={t("canvas.menu.create")}>
        <MenuTile icon={ImagePlus} label={t("import.addImage")} {...getActionProps(addImage)} />
        <MenuTile
          icon={ScanLine}
          label={t("lineArt.extract.title")}
          {...getActionProps(() => controller.selectTool("extractLines"))}
        />
        <MenuTile
          icon={Palette}
          label={t("lineArt.flats.title")}
          {...getActionProps(() => controller.selectTool("autoFlat"))}
        />
        <MenuTile
          icon={Sparkles}
          label={t("canvas.menu.assist")}
          {...getActionProps(() => openScreen("assist"), "studioAssist")}
        />
      </MenuSection>
      <MenuSection title={t("canvas.menu.view")}>
        <MenuTile
          icon={TrianglesCenterline}
          label={t("canvas.menu.mirrorView")}
          isSelected={isMirrored}
          {...getActionProps(() => toggleCanvasMode("isMirrored"))}
        />
        <MenuTile
          icon={Contrast}
          label={t("canvas.menu.grayscale")}
          isSelected={isGrayscale}
          {...getActionProps(() => toggleCanvasMode("isGrayscale"))}
        />
        <MenuTile
          icon={PictureInPicture}
          label={t("reference.title")}
          isSelected={hasReference}
          {...getActionProps(() => controller.openSheet("reference"))}
        />
        <MenuTile
          icon={Maximize}
          label={t("canvas.menu.fullScreen")}
          {...getActionProps(() => toggleCanvasMode("isFullScreen"))}
        />
      </MenuSection>
      <MenuSection title={t("canvas.menu.artwork")}>
        <MenuTile
          icon={Crop}
          label={t("canvas.tools.crop")}
          {...getActionProps(() => controller.selectTool("crop"))}
        />
        <MenuTile
          icon={Film}
          label={t("canvas.menu.timelapse")}
          {...getActionProps(() => openScreen("timelapse"))}
        />
        <MenuTile
          icon={Share}
          label={t("canvas.menu.export")}
          {...getActionProps(() => openScreen("export"))}
        />
      </MenuSection>
    </Sheet>
  );
}
