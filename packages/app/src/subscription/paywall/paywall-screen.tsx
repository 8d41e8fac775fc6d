import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/button";
import { leaveScreen, Screen } from "../../components/ui/screen";
import { Text } from "../../components/ui/text";
import { showToast } from "../../components/ui/toast";
import { useIsFeatureLocked } from "../entitlement-store";
import { PRO_FEATURES } from "../tier-limits";
import { FeatureList } from "./feature-list";
import { PaywallLayout } from "./paywall-layout";
import { PurchaseForm } from "./purchase-form";
import { useCheckout } from "./use-checkout";

export function PaywallScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const feature = PRO_FEATURES.find((name) => name === params.feature) ?? PRO_FEATURES[0];
  const isLocked = useIsFeatureLocked(feature);
  const isFocused = useIsFocused();
  const { purchase, restore } = useCheckout();

  // A purchase, a restore and an approval that arrives later all leave the screen here.
  useEffect(() => {
    if (isLocked || !isFocused) return;
    showToast({ message: t("subscription.paywall.unlocked") });
    leaveScreen();
  }, [isLocked, isFocused, t]);

  const restoreButton = (
    <Button
      variant="ghost"
      label={t("subscription.paywall.restore")}
      isPending={restore.isPending}
      isDisabled={purchase.isPending}
      onPress={restore.mutate}
    />
  );
  const purchaseForm = (
    <PurchaseForm
      isPurchasing={purchase.isPending}
      isDisabled={restore.isPending}
      onSubmit={purchase.mutate}
    />
  );
  return (
    <Screen
      title={t("subscription.proName")}
      navigation="close"
      headerActions={restoreButton}
      isScrollable={false}
    >
      <PaywallLayout form={purchaseForm}>
        <FeatureList firstFeature={feature} />
        <Text variant="caption" tone="muted">
          {t("subscription.paywall.renewalTerms")}
        </Text>
      </PaywallLayout>
    </Screen>
  );
}
