import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { getActiveLayer } from "@filbert/engine/editor/editor-state";
import Plus from "lucide-react-native/icons/plus";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";

import { IconButton } from "../components/ui/icon-button";
import { ProgressDialog } from "../components/ui/progress-dialog";
import { Sheet } from "../components/ui/sheet";
import { useTierLimits } from "../subscription/entitlement-store";
import { TaskRunner } from "../tools/task-runner";
import { BlendModePicker } from "./blend-mode-picker";
import { addEmptyLayer } from "./layer-actions";
import { LayerControls } from "./layer-controls";
import { requiresUpgrade } from "./layer-limit";
import { LayerList } from "./layer-list";
import { LayerMenu } from "./layer-menu";

type Page = "list" | "blendMode" | "menu";

interface LayersSheetProps {
  readonly editor: ArtworkEditor;
  readonly isOpen: boolean;
  /** Whether touches beside the sheet reach the canvas instead of only closing the sheet. */
  readonly isCanvasTouchable: boolean;
  readonly onClose: () => void;
  /** Adds Report to the menu of a layer that Studio Assist generated. */
  readonly onReportLayer?: (assistJobId: string) => void;
}

/** The largest share of a portrait screen that the pages which change the picture cover. */
export const LAYERS_SHEET_HEIGHT_FRACTION = 0.55;

export function LayersSheet({
  editor,
  isOpen,
  isCanvasTouchable,
  onClose,
  onReportLayer,
}: LayersSheetProps) {
  const { t } = useTranslation();
  const limits = useTierLimits();
  const layerCount = useStore(editor.store, ({ revision }) => revision.layers.length);
  const layerName = useStore(editor.store, (state) => getActiveLayer(state).name);
  const [taskRunner] = useState(() => new TaskRunner());
  const [page, setPage] = useState<Page>("list");
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setPage("list");
  }

  const showMenu = useCallback(() => setPage("menu"), []);

  function showList() {
    setPage("list");
  }

  const headers = {
    list: {
      title: t("layers.title"),
      detail: t("layers.counter", { used: layerCount, limit: limits.maxLayerCount }),
      headerActions: (
        <IconButton
          icon={Plus}
          label={t("layers.add")}
          isLocked={requiresUpgrade(limits, layerCount)}
          onPress={() => addEmptyLayer(editor)}
        />
      ),
    },
    blendMode: { title: t("layers.blendMode"), onBack: showList },
    menu: { title: layerName, onBack: showList },
  };

  return (
    <>
      <Sheet
        {...headers[page]}
        isOpen={isOpen}
        onClose={onClose}
        backdrop={isCanvasTouchable ? "none" : "clear"}
        layout="custom"
        maxHeightFraction={page === "menu" ? undefined : LAYERS_SHEET_HEIGHT_FRACTION}
      >
        {/* Hidden rather than unmounted: mounting 24 rows takes over 200 ms without a JIT. */}
        <View
          collapsable={false}
          aria-hidden={page !== "list"}
          style={[styles.listPage, page !== "list" && styles.hiddenPage]}
        >
          <LayerList editor={editor} onOpenMenu={showMenu} />
          <LayerControls editor={editor} onOpenBlendModes={() => setPage("blendMode")} />
        </View>
        {page === "blendMode" && <BlendModePicker editor={editor} />}
        {page === "menu" && (
          <ScrollView alwaysBounceVertical={false}>
            <LayerMenu
              editor={editor}
              taskRunner={taskRunner}
              onDone={showList}
              onReportLayer={onReportLayer}
            />
          </ScrollView>
        )}
      </Sheet>
      <ProgressDialog
        title={t("layers.updating")}
        progressStore={taskRunner.progressStore}
        onCancel={() => taskRunner.cancelTasks()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  listPage: { flexShrink: 1 },
  // With `display: "none"`, the sortable grid would measure its rows as empty.
  hiddenPage: { height: 0, overflow: "hidden" },
});
