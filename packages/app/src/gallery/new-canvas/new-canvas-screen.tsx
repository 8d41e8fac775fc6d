import type { Background } from "@filbert/engine/artwork/artwork";
import type { Size } from "@filbert/engine/geometry/rect";
import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../components/ui/button";
import { Card } from "../../components/ui/card";
import { IconButton } from "../../components/ui/icon-button";
import { Row } from "../../components/ui/row";
import { Screen } from "../../components/ui/screen";
import { Section } from "../../components/ui/section";
import { SegmentedControl } from "../../components/ui/segmented-control";
import { useTierLimits } from "../../subscription/entitlement-store";
import { openPaywall } from "../../subscription/open-paywall";
import { TIER_LIMITS } from "../../subscription/tier-limits";
import { isCanvasSizeLocked, parseCanvasSide } from "./canvas-size";
import { CANVAS_PRESETS, PresetCard } from "./preset-card";
import { SideField } from "./side-field";
import { useArtworkCreation } from "./use-artwork-creation";

const [DEFAULT_PRESET] = CANVAS_PRESETS;

export function NewCanvasScreen() {
  const { t } = useTranslation();
  const limits = useTierLimits();
  const creation = useArtworkCreation();
  const [widthText, setWidthText] = useState(String(DEFAULT_PRESET.width));
  const [heightText, setHeightText] = useState(String(DEFAULT_PRESET.height));
  const [background, setBackground] = useState<Background>("white");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const width = parseCanvasSide(widthText);
  const height = parseCanvasSide(heightText);
  const isLocked = isCanvasSizeLocked(limits, width, height);

  /** A locked preset is selected too, so that it is ready to create after a purchase. */
  function selectPreset(preset: Size) {
    Keyboard.dismiss();
    setWidthText(String(preset.width));
    setHeightText(String(preset.height));
    if (isCanvasSizeLocked(limits, preset.width, preset.height)) openPaywall("canvasSize");
  }

  function swapSides() {
    setWidthText(heightText);
    setHeightText(widthText);
  }

  function submitForm() {
    setWasSubmitted(true);
    if (width === null || height === null) return;
    Keyboard.dismiss();
    if (isLocked) openPaywall("canvasSize");
    else
      creation.mutate(
        { width, height, background },
        { onSuccess: ({ id }) => router.replace(`/artwork/${id}`) },
      );
  }

  return (
    <Screen
      title={t("gallery.newCanvas.title")}
      footer={
        <Button
          label={t("gallery.newCanvas.create")}
          variant={isLocked ? "secondary" : "primary"}
          icon={isLocked ? Lock : undefined}
          isLocked={isLocked}
          isPending={creation.isPending || creation.isSuccess}
          onPress={submitForm}
        />
      }
    >
      <Section title={t("gallery.newCanvas.size")}>
        <View role="radiogroup" aria-label={t("gallery.newCanvas.size")} style={styles.presets}>
          {CANVAS_PRESETS.map((preset) => (
            <PresetCard
              key={preset.name}
              preset={preset}
              isSelected={preset.width === width && preset.height === height}
              isLocked={isCanvasSizeLocked(limits, preset.width, preset.height)}
              onPress={() => selectPreset(preset)}
            />
          ))}
        </View>
        <View style={styles.sides}>
          <SideField
            label={t("gallery.newCanvas.width")}
            text={widthText}
            wasSubmitted={wasSubmitted}
            onChangeText={setWidthText}
          />
          <View style={styles.swapButton}>
            <IconButton
              icon={ArrowLeftRight}
              label={t("gallery.newCanvas.swap")}
              onPress={swapSides}
            />
          </View>
          <SideField
            label={t("gallery.newCanvas.height")}
            text={heightText}
            wasSubmitted={wasSubmitted}
            onChangeText={setHeightText}
          />
        </View>
        {isLocked && (
          <Card>
            <Row
              icon={Lock}
              label={t("gallery.newCanvas.locked")}
              description={t("gallery.newCanvas.lockedDescription", {
                maximum: limits.maxCanvasSidePx,
                proMaximum: TIER_LIMITS.pro.maxCanvasSidePx,
              })}
              hasChevron
              onPress={() => openPaywall("canvasSize")}
            />
          </Card>
        )}
      </Section>
      <Section title={t("gallery.newCanvas.background")}>
        <SegmentedControl
          label={t("gallery.newCanvas.background")}
          options={[
            { value: "white", label: t("gallery.newCanvas.white") },
            { value: "transparent", label: t("gallery.newCanvas.transparent") },
          ]}
          value={background}
          onChange={setBackground}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  presets: { flexDirection: "row", gap: theme.space.sm },
  sides: { flexDirection: "row", gap: theme.space.xs, paddingVertical: theme.space.xs },
  // The offset of a field's input below its label.
  swapButton: { marginTop: 21 },
}));
