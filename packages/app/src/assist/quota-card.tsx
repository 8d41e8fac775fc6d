import { useTranslation } from "react-i18next";

import { Card } from "../components/ui/card";
import { Row } from "../components/ui/row";
import { useEntitlementStore, useTierLimits } from "../subscription/entitlement-store";
import { useRemainingImageCount } from "./quota";

export function QuotaCard() {
  const { t } = useTranslation();
  const count = useRemainingImageCount();
  const limit = useTierLimits().assistImagesPerPeriod;
  const resetsAt = useEntitlementStore((entitlement) => entitlement.assistResetsAt);
  const description =
    resetsAt === null
      ? t("assist.monthlyQuota", { limit })
      : t("assist.quotaReset", { limit, date: new Date(resetsAt) });
  return (
    <Card>
      <Row label={t("assist.remaining", { count })} description={description} />
    </Card>
  );
}
