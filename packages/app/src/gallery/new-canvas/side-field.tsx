import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { TextField } from "../../components/ui/text-field";
import { useTierLimits } from "../../subscription/entitlement-store";
import { parseCanvasSide } from "./canvas-size";

/** Text of this length or less can be the start of a valid side, as "10" is of "1080". */
const MAX_INCOMPLETE_LENGTH = 2;

interface SideFieldProps {
  readonly label: string;
  readonly text: string;
  readonly wasSubmitted: boolean;
  readonly onChangeText: (text: string) => void;
}

export function SideField({ label, text, wasSubmitted, onChangeText }: SideFieldProps) {
  const { t } = useTranslation();
  const { minCanvasSidePx: minimum, maxCanvasSidePx: maximum } = useTierLimits();
  const [isFocused, setIsFocused] = useState(false);
  const isIncomplete = isFocused && !wasSubmitted && text.length <= MAX_INCOMPLETE_LENGTH;
  const hasError = parseCanvasSide(text) === null && !isIncomplete;
  return (
    <View style={styles.field}>
      <TextField
        label={label}
        value={text}
        error={hasError ? t("gallery.newCanvas.invalidSide", { minimum, maximum }) : undefined}
        keyboardType="number-pad"
        selectTextOnFocus
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
