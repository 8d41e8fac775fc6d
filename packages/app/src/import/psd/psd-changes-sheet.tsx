import type { PsdChange } from "@filbert/engine/import/psd/changes/change-log";
import type { PsdImportPlan } from "@filbert/engine/import/psd/plan-import";
import { t } from "i18next";

import { Button, ButtonRow } from "../../components/ui/button";
import { Card } from "../../components/ui/card";
import { Sheet } from "../../components/ui/sheet";
import { Row } from "../../components/ui/row";
import { Text } from "../../components/ui/text";
import { useIsFeatureLocked } from "../../subscription/entitlement-store";
import { TIER_LIMITS } from "../../subscription/tier-limits";
import { useModeRequest } from "./mode-request";

const MAX_LISTED_NAME_COUNT = 3;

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
export function PsdChangesSheet() {
  const { request, isOpen } = useModeRequest();
  const hasFreeLimits = useIsFeatureLocked("layers");
  if (request === null) return null;

  const { plan, onSettle } = request;
  const isOverLimit = plan.changes.some(
    ({ kind }) => kind === "scaledDown" || kind === "layerLimit",
  );
  const advice = t(plan.hasComposite ? "psdImport.withComposite" : "psdImport.withoutComposite");
  const layersLabel = t("psdImport.importLayers", { count: plan.layers.length });
  const footer = (
    <ButtonRow>
      <Button
        variant="primary"
        label={plan.hasLayers ? layersLabel : t("psdImport.importPicture")}
        isFlexible
        onPress={() => onSettle("layers")}
      />
      {plan.hasLayers && (
        <Button
          label={t("psdImport.importFlattened")}
          isFlexible
          onPress={() => onSettle("flattened")}
        />
      )}
    </ButtonRow>
  );
  return (
    <Sheet
      isOpen={isOpen}
      title={t("psdImport.title", { count: plan.changes.length })}
      footer={footer}
      onClose={() => onSettle(null)}
      onHidden={() => useModeRequest.setState({ request: null })}
    >
      {plan.hasLayers && <Text tone="muted">{advice}</Text>}
      <Card>
        {plan.changes.map((change) => (
          <Row
            key={change.kind}
            label={t(`psdImport.changes.${change.kind}`)}
            description={getChangeDetail(plan, change)}
          />
        ))}
      </Card>
      {isOverLimit && hasFreeLimits && (
        <Text variant="caption" tone="muted" isCentered>
          {t("psdImport.proLimits", { ...TIER_LIMITS.pro })}
        </Text>
      )}
    </Sheet>
  );
}
