import { BRUSH_PRESETS, type BrushId } from "@filbert/engine/brush/brush-catalog";
import { BRUSH_CATEGORIES } from "@filbert/engine/brush/brush-preset";
import type { BrushTool } from "@filbert/engine/brush/stroke-options";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../../components/ui/row";
import { RowScrollView } from "../../components/ui/row-scroll-view";
import { Tabs } from "../../components/ui/tabs";
import { useIsSubscriptionExpired, useTierLimits } from "../../subscription/entitlement-store";
import { openPaywall } from "../../subscription/open-paywall";
import { TIER_LIMITS } from "../../subscription/tier-limits";
import { isBrushLocked, useActiveBrush } from "../active-brush";
import { selectBrush, useBrushSelectionStore } from "../brush-selection-store";
import { BrushRow } from "./brush-row";
import { RecentBrushes } from "./recent-brushes";

interface BrushLibraryProps {
  readonly tool: BrushTool;
  /** Opens the editor for the tool's selected brush. */
  readonly onEdit: () => void;
  readonly onClose: () => void;
}

export function BrushLibrary({ tool, onEdit, onClose }: BrushLibraryProps) {
  const { t } = useTranslation();
  const limits = useTierLimits();
  const isExpired = useIsSubscriptionExpired();
  const { brush: activeBrush } = useActiveBrush(tool);
  const recentBrushIds = useBrushSelectionStore((selections) => selections[tool].recentBrushIds);
  const [selectedCategory, setSelectedCategory] = useState(activeBrush.category);
  const visibleBrushes = BRUSH_PRESETS.filter(
    ({ id, category }) =>
      category === selectedCategory && !(isExpired && isBrushLocked(limits, id)),
  );

  function handleSelect(brushId: BrushId) {
    if (isBrushLocked(limits, brushId)) return openPaywall("brushes");
    selectBrush(tool, brushId);
    if (brushId === activeBrush.id) onClose();
  }

  function handleEdit(brushId: BrushId) {
    if (isBrushLocked(limits, brushId)) return openPaywall("brushes");
    selectBrush(tool, brushId);
    onEdit();
  }

  function handleSelectRecent(brushId: BrushId) {
    selectBrush(tool, brushId);
    onClose();
  }

  return (
    <>
      <Tabs
        label={t("brushes.categoriesLabel")}
        options={BRUSH_CATEGORIES.map((category) => ({
          value: category,
          label: t(`brushes.categories.${category}`),
        }))}
        value={selectedCategory}
        onChange={setSelectedCategory}
      />
      <RowScrollView
        key={selectedCategory}
        rowCount={visibleBrushes.length}
        selectedRowIndex={visibleBrushes.findIndex(({ id }) => id === activeBrush.id)}
      >
        {visibleBrushes.map(({ id }) => (
          <BrushRow
            key={id}
            brushId={id}
            isSelected={id === activeBrush.id}
            isLocked={isBrushLocked(limits, id)}
            onSelect={() => handleSelect(id)}
            onEdit={() => handleEdit(id)}
          />
        ))}
        {isExpired && (
          <Row
            icon={Lock}
            label={t("brushes.renew", { brushCount: TIER_LIMITS.pro.brushCount })}
            description={t("brushes.renewDescription")}
            hasChevron
            onPress={() => openPaywall("brushes")}
          />
        )}
      </RowScrollView>
      <RecentBrushes
        brushIds={recentBrushIds.filter(
          (id) => id !== activeBrush.id && !isBrushLocked(limits, id),
        )}
        onSelect={handleSelectRecent}
      />
    </>
  );
}
