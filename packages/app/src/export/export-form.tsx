import {
  EXPORT_FORMATS,
  type ExportFormat,
  type ExportLimits,
  type ExportOptions,
} from "@filbert/engine/export/export-options";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "../components/ui/card";
import { RowContainer } from "../components/ui/row";
import { SegmentedControl } from "../components/ui/segmented-control";
import { Slider } from "../components/ui/slider";
import { formatPercent } from "../components/ui/slider-scale";
import { SwitchRow } from "../components/ui/switch-row";
import { Text } from "../components/ui/text";
import { openPaywall } from "../subscription/open-paywall";
import { TIER_LIMITS } from "../subscription/tier-limits";

const SCALES = [0.25, 0.5, 1];

interface ExportFormProps {
  readonly options: ExportOptions;
  readonly limits: ExportLimits;
  readonly canvasLongSide: number;
  readonly onChange: (change: Partial<ExportOptions>) => void;
}

export function ExportForm(props: ExportFormProps) {
  const { t } = useTranslation();
  const { options, limits, onChange } = props;

  function isFormatLocked(format: ExportFormat): boolean {
    return format === "psd" && !limits.allowsPsd;
  }

  function selectFormat(format: ExportFormat): void {
    if (isFormatLocked(format)) openPaywall("psdExport");
    else onChange({ format });
  }

  function setTransparency(isTransparent: boolean): void {
    if (limits.allowsTransparency) onChange({ isTransparent });
    else openPaywall("transparentExport");
  }

  return (
    <View style={styles.form}>
      <SegmentedControl
        label={t("export.format")}
        options={EXPORT_FORMATS.map((format) => ({
          value: format,
          label: t(`export.formats.${format}`),
          isLocked: isFormatLocked(format),
        }))}
        value={options.format}
        onChange={selectFormat}
      />
      {options.format !== "psd" && <ScaleControl {...props} />}
      <Card>
        {options.format === "jpeg" ? (
          <RowContainer>
            <Slider
              label={t("export.quality")}
              value={options.quality}
              minimum={0.1}
              maximum={1}
              step={0.05}
              formatValue={formatPercent}
              onCommit={(quality) => onChange({ quality })}
            />
          </RowContainer>
        ) : (
          <SwitchRow
            label={t("export.transparent")}
            value={options.isTransparent}
            isLocked={!limits.allowsTransparency}
            onChange={setTransparency}
          />
        )}
      </Card>
      {options.format === "psd" && <Text tone="muted">{t("export.psdNote")}</Text>}
    </View>
  );
}

function ScaleControl({ options, limits, canvasLongSide, onChange }: ExportFormProps) {
  const { t } = useTranslation();
  const labelsByLongSide = new Map(
    SCALES.map((scale) => [Math.round(canvasLongSide * scale), formatPercent(scale)]),
  );
  // The largest free size is also the usual size for posting, so every tier is offered it.
  const freeLongSide = TIER_LIMITS.free.maxExportSidePx;
  if (freeLongSide < canvasLongSide) {
    labelsByLongSide.set(freeLongSide, t("export.longSide", { longSide: freeLongSide }));
  }
  const segments = [...labelsByLongSide]
    .map(([value, label]) => ({ value, label, isLocked: value > limits.maxLongSide }))
    .sort((first, second) => first.value - second.value);

  function selectLongSide(longSide: number): void {
    if (longSide > limits.maxLongSide) openPaywall("fullResolutionExport");
    else onChange({ longSide });
  }

  return (
    <SegmentedControl
      label={t("export.scale")}
      options={segments}
      value={options.longSide}
      onChange={selectLongSide}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  // The height of the JPEG form, which is the tallest, so that changing the format moves nothing.
  form: { gap: theme.space.md, minHeight: 204 },
}));
