import type { Plan } from "@filbert/protocol/entitlement";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/button";
import { PendingState } from "../../components/ui/status-view";
import { Text } from "../../components/ui/text";
import { useServices } from "../../services/services-context";
import { PlanPicker } from "./plan-picker";

interface PurchaseFormProps {
  readonly isPurchasing: boolean;
  readonly isDisabled: boolean;
  readonly onSubmit: (plan: Plan) => void;
}

/** Offers Subscribe only once the store's prices are on screen. */
export function PurchaseForm({ isPurchasing, isDisabled, onSubmit }: PurchaseFormProps) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const [plan, setPlan] = useState<Plan>("yearly");
  const products = useQuery({
    queryKey: ["subscription", "products"],
    queryFn: () => billing.getProducts(),
    // Prices depend on the store account, which can change between two visits.
    gcTime: 0,
  });

  if (products.isPending) return <PendingState message={t("subscription.paywall.loadingPrices")} />;

  const selectedProduct = products.data?.find((product) => product.plan === plan);
  if (products.isError || selectedProduct === undefined) {
    return (
      <>
        <Text role="alert" tone="error" isCentered>
          {t("subscription.paywall.pricesFailed")}
        </Text>
        <Button label={t("common.retry")} onPress={() => void products.refetch()} />
      </>
    );
  }

  return (
    <>
      <PlanPicker
        products={products.data}
        value={plan}
        isDisabled={isPurchasing || isDisabled}
        onChange={setPlan}
      />
      <Button
        variant="primary"
        label={t("subscription.paywall.subscribe")}
        isPending={isPurchasing}
        isDisabled={isDisabled}
        onPress={() => onSubmit(plan)}
      />
      <Text variant="caption" tone="muted" isCentered>
        {t(`subscription.plans.${plan}.renewal`, { price: selectedProduct.localizedPrice })}
      </Text>
    </>
  );
}
