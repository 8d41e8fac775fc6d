import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import SquareDot from "lucide-react-native/icons/square-dot";
import SwatchBook from "lucide-react-native/icons/swatch-book";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { IconButton } from "../components/ui/icon-button";
import { Sheet } from "../components/ui/sheet";
import { ChannelSlider } from "./channel-slider";
import { ColorComparison } from "./color-comparison";
import { ColorSquare } from "./color-square";
import { COLOR_PAGES, recordRecentColor, useColorStore } from "./color-store";
import { HexField } from "./hex-field";
import { convertHsvToHex } from "./hsv-color";
import { PaletteList } from "./palette-list";
import { SwatchGrid } from "./swatch-grid";
import { useHsvEditor } from "./use-hsv-editor";

const PAGE_ICONS = { picker: SquareDot, sliders: SlidersHorizontal, palettes: SwatchBook };
/** One height for every page, so that the sheet does not move under the finger. */
const CONTENT_HEIGHT_PT = 380;

interface ColorSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

export function ColorSheet({ isOpen, onClose }: ColorSheetProps) {
  const { t } = useTranslation();
  const selectedPage = useColorStore((state) => state.page);

  // Only the color that the sheet closes with becomes a recent color, not each one tried.
  useEffect(() => (isOpen ? recordRecentColor : undefined), [isOpen]);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("color.title")}
      detail={t(`color.pages.${selectedPage}`)}
      backdrop="none"
      layout="custom"
      maxHeightFraction={0.64}
      headerActions={COLOR_PAGES.map((page) => (
        <IconButton
          key={page}
          icon={PAGE_ICONS[page]}
          label={t(`color.pages.${page}`)}
          isSelected={page === selectedPage}
          onPress={() => useColorStore.setState({ page })}
        />
      ))}
    >
      <ColorSheetContent />
    </Sheet>
  );
}

function ColorSheetContent() {
  const { t } = useTranslation();
  const { color, recentColors, page } = useColorStore();
  const editor = useHsvEditor();
  const isDragging = editor.displayedColor !== editor.committedColor;
  const displayedColor = isDragging ? convertHsvToHex(editor.displayedColor) : color;
  return (
    <View style={styles.content}>
      <View style={styles.summary}>
        <View style={styles.summaryColumn}>
          <ColorComparison color={displayedColor} />
        </View>
        <View style={styles.summaryColumn}>
          <HexField color={displayedColor} />
        </View>
      </View>
      {page === "picker" && (
        <View style={styles.controls}>
          <ColorSquare editor={editor} />
          <View>
            <ChannelSlider channel="h" editor={editor} isLabelHidden />
          </View>
        </View>
      )}
      {page === "sliders" && (
        <ScrollView alwaysBounceVertical={false}>
          <View style={styles.controls}>
            <ChannelSlider channel="h" editor={editor} />
            <ChannelSlider channel="s" editor={editor} />
            <ChannelSlider channel="v" editor={editor} />
          </View>
        </ScrollView>
      )}
      {page === "palettes" ? (
        <PaletteList />
      ) : (
        <View role="group" aria-label={t("color.recent")}>
          <SwatchGrid colors={recentColors} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { flexShrink: 1, height: CONTENT_HEIGHT_PT },
  summary: {
    flexDirection: "row",
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.xs,
  },
  summaryColumn: { flex: 1 },
  controls: {
    flexGrow: 1,
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.md,
  },
}));
