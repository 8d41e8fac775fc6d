import { getActiveLayer } from "@filbert/engine/editor/editor-state";
import { SAMPLE_MODES } from "@filbert/engine/fill/sampling";
import Check from "lucide-react-native/icons/check";
import Settings2 from "lucide-react-native/icons/settings-2";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { useArtworkEditor } from "../../canvas/artwork-editor-context";
import { toggleCanvasMode, useCanvasStore } from "../../canvas/canvas-store";
import { IconButton } from "../../components/ui/icon-button";
import { SegmentedControl } from "../../components/ui/segmented-control";
import { InlineSlider } from "../controls/inline-slider";
import type { RepeatableEdit } from "../repeatable-edit";
import { SEARCH_SETTING_MAXIMUMS } from "../tool-preferences";
import { getSearchSettingsStore, type SearchSettings } from "./search-settings";
import { useReferenceSampling } from "./use-reference-sampling";

interface SearchOptionsProps {
  /** The last tap, whose result follows the settings until it is kept. */
  readonly edit: RepeatableEdit;
  readonly hasExpansion?: boolean;
}

/** The settings of the region search, which fill and select by color share. */
export function SearchOptions({ edit, hasExpansion }: SearchOptionsProps) {
  const { t } = useTranslation();
  const settingsStore = useStore(useArtworkEditor().store, (state) =>
    getSearchSettingsStore(getActiveLayer(state)),
  );
  const settings = useStore(settingsStore);
  const hasResult = useStore(edit.store, (lastEdit) => lastEdit !== null);
  const isExpanded = useCanvasStore((state) => state.isBarExpanded);
  useEffect(() => () => useCanvasStore.setState({ isBarExpanded: false }), []);
  useReferenceSampling();

  function updateSettings(changes: Partial<SearchSettings>): void {
    settingsStore.setState(changes);
    edit.repeatEdit();
  }

  function renderSlider(setting: keyof typeof SEARCH_SETTING_MAXIMUMS, unit: "percent" | "pixels") {
    return (
      <InlineSlider
        label={t(`tools.fill.${setting}`)}
        unit={unit}
        maximum={SEARCH_SETTING_MAXIMUMS[setting]}
        value={settings[setting]}
        onChange={(value) => updateSettings({ [setting]: value })}
      />
    );
  }

  return (
    <>
      {isExpanded && (
        <View style={styles.details}>
          <SegmentedControl
            label={t("tools.fill.sampleMode")}
            options={SAMPLE_MODES.map((value) => ({
              value,
              label: t(`tools.fill.sampleModes.${value}`),
            }))}
            value={settings.sampleMode}
            onChange={(sampleMode) => updateSettings({ sampleMode })}
          />
          <View style={styles.sliders}>
            {renderSlider("gapSize", "pixels")}
            {hasExpansion && renderSlider("expansion", "pixels")}
          </View>
        </View>
      )}
      <View style={styles.mainRow}>
        {renderSlider("threshold", "percent")}
        <IconButton
          icon={Settings2}
          label={t("tools.fill.options")}
          isSelected={isExpanded}
          onPress={() => toggleCanvasMode("isBarExpanded")}
        />
        <IconButton
          icon={Check}
          label={t("tools.fill.keep")}
          isDisabled={!hasResult}
          onPress={() => void edit.finishEdit()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  details: { gap: theme.space.xs },
  sliders: { paddingHorizontal: theme.space.md },
  mainRow: { alignItems: "center", flexDirection: "row", paddingLeft: theme.space.md },
}));
