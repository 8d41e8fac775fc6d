import type { Size } from "@filbert/engine/geometry/rect";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button, ButtonRow } from "../components/ui/button";
import { Dialog } from "../components/ui/dialog";
import { parseCanvasSide } from "../gallery/new-canvas/canvas-size";
import { SideField } from "../gallery/new-canvas/side-field";

interface SizeFormProps {
  readonly initialSize: Size;
  /** Whether typing one side fills in the other, in the ratio of `initialSize`. */
  readonly isRatioLocked: boolean;
  readonly onSubmit: (size: Size) => void;
  readonly onClose: () => void;
}

export function SizeDialog({ isOpen, ...formProps }: SizeFormProps & { readonly isOpen: boolean }) {
  const { t } = useTranslation();
  return (
    <Dialog
      isOpen={isOpen}
      title={t("crop.sizeTitle")}
      message={t("crop.sizeMessage")}
      isBackdropInert
      onClose={formProps.onClose}
    >
      <SizeForm {...formProps} />
    </Dialog>
  );
}

function SizeForm({ initialSize, isRatioLocked, onSubmit, onClose }: SizeFormProps) {
  const { t } = useTranslation();
  const [texts, setTexts] = useState({
    width: String(initialSize.width),
    height: String(initialSize.height),
  });
  const [wasSubmitted, setWasSubmitted] = useState(false);

  function changeSide(side: keyof Size, text: string): void {
    const nextTexts = { ...texts, [side]: text };
    const length = parseCanvasSide(text);
    if (isRatioLocked && length !== null) {
      const otherSide = side === "width" ? "height" : "width";
      const scale = length / initialSize[side];
      nextTexts[otherSide] = String(Math.round(initialSize[otherSide] * scale));
    }
    setTexts(nextTexts);
  }

  function submitForm(): void {
    setWasSubmitted(true);
    const width = parseCanvasSide(texts.width);
    const height = parseCanvasSide(texts.height);
    if (width === null || height === null) return;
    onSubmit({ width, height });
    onClose();
  }

  return (
    <>
      <View style={styles.sides}>
        {(["width", "height"] as const).map((side) => (
          <SideField
            key={side}
            label={t(`gallery.newCanvas.${side}`)}
            text={texts[side]}
            wasSubmitted={wasSubmitted}
            onChangeText={(text) => changeSide(side, text)}
          />
        ))}
      </View>
      <ButtonRow>
        <Button isFlexible label={t("common.cancel")} onPress={onClose} />
        <Button isFlexible label={t("crop.setSize")} variant="primary" onPress={submitForm} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  sides: { flexDirection: "row", gap: theme.space.sm },
}));
