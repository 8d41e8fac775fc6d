import { useState } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "../components/ui/text-field";
import { setColor } from "./color-store";
import { parseHexColor } from "./hex-color";

interface HexDraft {
  readonly text: string;
  /** The color before typing began, which applies while `text` is invalid. */
  readonly fallbackColor: string;
  readonly isRejected: boolean;
}

function getDraftColor({ text, fallbackColor }: HexDraft): string {
  return parseHexColor(text) ?? fallbackColor;
}

/** Applies valid text as it is typed, so that closing the sheet without submitting loses nothing. */
export function HexField({ color }: { readonly color: string }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<HexDraft | null>(null);
  // A color from another control replaces the typed text.
  if (draft !== null && getDraftColor(draft) !== color) setDraft(null);

  function changeText(text: string) {
    const nextDraft = { text, fallbackColor: draft?.fallbackColor ?? color, isRejected: false };
    setColor(getDraftColor(nextDraft));
    setDraft(nextDraft);
  }

  function submitText() {
    if (draft === null) return;
    setDraft(parseHexColor(draft.text) === null ? { ...draft, isRejected: true } : null);
  }

  return (
    <TextField
      label={t("color.hex")}
      isLabelHidden
      value={draft?.text ?? color.toUpperCase()}
      error={draft?.isRejected ? t("color.invalidHex") : undefined}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      keyboardType="ascii-capable"
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={changeText}
      onSubmitEditing={submitText}
      onBlur={submitText}
    />
  );
}
