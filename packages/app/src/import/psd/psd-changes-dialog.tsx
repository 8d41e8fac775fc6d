import type { PsdChange } from "@filbert/engine/import/psd/changes";
import type { PsdImportPlan } from "@filbert/engine/import/psd/plan-import";
import { t } from "i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../components/ui/button";
import { Card } from "../../components/ui/card";
import { Dialog } from "../../components/ui/dialog";
import { Row } from "../../components/ui/row";
import { Text } from "../../components/ui/text";
import { useIsFeatureLocked } from "../../subscription/entitlement-store";
import { TIER_LIMITS } from "../../subscription/tier-limits";
import { useModeRequest } from "./mode-request";

const MAX_LISTED_NAME_COUNT = 3;
/** The title and buttons take about this much, and a long list scrolls so that they stay visible. */
const RESERVED_HEIGHT = 380;
/** With less room than this, as in landscape, the whole dialog scrolls instead. */
const MIN_LIST_HEIGHT = 120;

function getChangeDetail(plan: PsdImportPlan, { kind, layerNames }: PsdChange): string | undefined {
  if (kind === "scaledDown") {
    return t("psdImport.sizeChange", { from: plan.documentSize, to: plan.imageRect });
  }
  if (layerNames.length === 0) return undefined;
  const names = layerNames.slice(0, MAX_LISTED_NAME_COUNT).join(", ");
  const unlistedCount = layerNames.length - MAX_LISTED_NAME_COUNT;
  return unlistedCount > 0 ? t("psdImport.moreNames", { names, count: unlistedCount }) : names;
}

/** Lists what importing a PSD changes, and offers its layers or its flattened picture. */
export function PsdChangesDialog() {
  const request = useModeRequest((state) => state.request);
  const hasFreeLimits = useIsFeatureLocked("layers");
  const { height: windowHeight } = useWindowDimensions();
  if (request === null) return null;

  const { plan, onSettle } = request;
  const isOverLimit = plan.changes.some(
    ({ kind }) => kind === "scaledDown" || kind === "layerLimit",
  );
  const advice = t(plan.hasComposite ? "psdImport.withComposite" : "psdImport.withoutComposite");
  const layersLabel = t("psdImport.importLayers", { count: plan.layers.length });
  const listHeight = windowHeight - RESERVED_HEIGHT;
  return (
    <Dialog
      isOpen
      title={t("psdImport.title", { count: plan.changes.length })}
      message={plan.hasLayers ? advice : undefined}
      isBackdropInert
      onClose={() => onSettle(null)}
    >
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        alwaysBounceVertical={false}
        style={listHeight >= MIN_LIST_HEIGHT && { maxHeight: listHeight }}
      >
        <Card>
          {plan.changes.map((change) => (
            <Row
              key={change.kind}
              label={t(`psdImport.changes.${change.kind}`)}
              description={getChangeDetail(plan, change)}
            />
          ))}
        </Card>
      </ScrollView>
      <View style={styles.actions}>
        {isOverLimit && hasFreeLimits && (
          <Text variant="caption" tone="muted" isCentered>
            {t("psdImport.proLimits", { ...TIER_LIMITS.pro })}
          </Text>
        )}
        <Button
          variant="primary"
          label={plan.hasLayers ? layersLabel : t("psdImport.importPicture")}
          onPress={() => onSettle("layers")}
        />
        {plan.hasLayers && (
          <Button label={t("psdImport.importFlattened")} onPress={() => onSettle("flattened")} />
        )}
        <Button variant="ghost" label={t("common.cancel")} onPress={() => onSettle(null)} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create((theme) => ({ actions: { gap: theme.space.sm } }));
