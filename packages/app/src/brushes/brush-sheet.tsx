import type { BrushId } from "@filbert/engine/brush/brush-catalog";
import type { BrushPreset } from "@filbert/engine/brush/brush-preset";
import type { BrushTool } from "@filbert/engine/brush/stroke-options";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { confirmAction } from "../components/ui/dialog-requests";
import { Sheet } from "../components/ui/sheet";
import { getActiveBrush, useActiveBrush } from "./active-brush";
import { isTuningEqual } from "./brush-override-store";
import { BrushEditor } from "./editor/brush-editor";
import { BrushLibrary } from "./library/brush-library";
import { useBrushPreload } from "./use-brush-preload";

interface BrushSheetProps {
  readonly tool: BrushTool;
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

/** The Brush Library of a tool, with the Brush Editor as its subpage. */
export function BrushSheet({ tool, isOpen, onClose }: BrushSheetProps) {
  const { t } = useTranslation();
  const { brush } = useActiveBrush(tool);
  useBrushPreload(brush);
  const name = t(`brushes.names.${brush.id}`);
  // The editor is shown while there is a draft.
  const [draft, setDraft] = useState<BrushPreset<BrushId> | null>(null);
  // An expiry can replace the brush under the editor.
  if (draft !== null && draft.id !== brush.id) setDraft(null);
  const hasUnsavedChanges = draft !== null && !isTuningEqual(draft, brush);

  function openEditor() {
    setDraft(getActiveBrush(tool).brush);
  }

  function closeEditor() {
    setDraft(null);
  }

  function confirmDiscard(): Promise<boolean> {
    return confirmAction({
      title: t("brushes.editor.discardTitle"),
      message: t("brushes.editor.discardMessage", { name }),
      confirmLabel: t("brushes.editor.discard"),
      cancelLabel: t("brushes.editor.keepEditing"),
      isDestructive: true,
    });
  }

  async function requestExit(onExit: () => void) {
    if (!hasUnsavedChanges || (await confirmDiscard())) onExit();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={draft === null ? t(`brushes.titles.${tool}`) : name}
      backdrop={draft === null ? "none" : "clear"}
      layout="custom"
      maxHeightFraction={draft === null ? 0.8 : 0.95}
      isSwipeEnabled={!hasUnsavedChanges}
      onBack={draft === null ? undefined : () => requestExit(closeEditor)}
      onClose={() => requestExit(onClose)}
      onHidden={closeEditor}
    >
      {draft === null ? (
        <View style={styles.library}>
          <BrushLibrary tool={tool} onEdit={openEditor} onClose={onClose} />
        </View>
      ) : (
        <BrushEditor draft={draft} onChangeDraft={setDraft} onSaved={closeEditor} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // One height for every category, so that the tabs do not move under the finger.
  library: { flexShrink: 1, height: 520 },
});
