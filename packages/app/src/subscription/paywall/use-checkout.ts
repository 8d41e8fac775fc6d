import type { Plan } from "@filbert/protocol/entitlement";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showMessage } from "../../components/ui/dialog-requests";
import { useServices } from "../../services/services-context";
import { purchasePlan, restorePurchases } from "../billing-actions";

type Notice =
  | "purchaseFailed"
  | "purchasePending"
  | "planSuspended"
  | "restoreFailed"
  | "nothingToRestore";

/** The Paywall's two actions. A success shows no notice here: it changes the entitlement. */
export function useCheckout() {
  const { t } = useTranslation();
  const { billing } = useServices();

  function showNotice(notice: Notice): void {
    void showMessage({
      title: t(`subscription.paywall.${notice}.title`),
      message: t(`subscription.paywall.${notice}.message`),
    });
  }

  const purchase = useMutation({
    mutationFn: (plan: Plan) => purchasePlan(billing, plan),
    onSuccess: (status) => {
      if (status === "pending") showNotice("purchasePending");
      if (status === "suspended") showNotice("planSuspended");
    },
    onError: () => showNotice("purchaseFailed"),
  });

  const restore = useMutation({
    mutationFn: () => restorePurchases(billing),
    onSuccess: (status) => {
      if (status === "notFound") showNotice("nothingToRestore");
    },
    onError: () => showNotice("restoreFailed"),
  });

  return { purchase, restore };
}
