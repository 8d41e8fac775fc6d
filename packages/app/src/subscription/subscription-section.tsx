import type { Plan } from "@filbert/protocol/entitlement";
import { useMutation, useQuery } from "@tanstack/react-query";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../components/ui/card";
import { Icon } from "../components/ui/icon";
import { Row } from "../components/ui/row";
import { Section } from "../components/ui/section";
import { showToast } from "../components/ui/toast";
import { useServices } from "../services/services-context";
import { useEntitlementStore, useIsSubscriptionExpired } from "./entitlement-store";
import { openPaywall } from "./open-paywall";
import { TIER_LIMITS } from "./tier-limits";
import { RENEWAL_STATUS_QUERY_KEY } from "./use-entitlement-refresh";

const DATE_FORMAT: Intl.DateTimeFormatOptions = { year: "numeric", month: "long", day: "numeric" };

/** The Subscription section of Settings. */
export function SubscriptionSection() {
  const { t } = useTranslation();
  const { plan, periodEnd } = useEntitlementStore();
  const isExpired = useIsSubscriptionExpired();
  const hasSubscribed = plan !== "none";
  return (
    <Section title={t("subscription.settings.title")}>
      <Card>
        {hasSubscribed ? <PlanRow plan={plan} periodEnd={periodEnd} /> : <FreeTierRow />}
        {(!hasSubscribed || isExpired) && (
          <Row
            label={t(`subscription.settings.${hasSubscribed ? "renew" : "upgrade"}`)}
            hasChevron
            onPress={openPaywall}
          />
        )}
        {hasSubscribed && <ManageRow />}
      </Card>
    </Section>
  );
}

function FreeTierRow() {
  const { t } = useTranslation();
  return (
    <Row
      label={t("subscription.settings.status.free")}
      description={t("subscription.settings.freeLimits", TIER_LIMITS)}
    />
  );
}

interface PlanRowProps {
  readonly plan: Plan;
  readonly periodEnd: string | null;
}

function PlanRow({ plan, periodEnd }: PlanRowProps) {
  const { t } = useTranslation();
  const { storeAccount } = useServices();
  const isExpired = useIsSubscriptionExpired();
  const [mountTimeMs] = useState(Date.now);
  const { data: renewalStatus = "unknown" } = useQuery({
    queryKey: RENEWAL_STATUS_QUERY_KEY,
    queryFn: () => storeAccount.getRenewalStatus(),
    enabled: !isExpired,
  });
  const periodStatus = isExpired ? "expired" : renewalStatus;

  function describePeriod(): string {
    // Offline, Pro outlasts periodEnd, and the end of the next period is unknown.
    if (periodEnd === null || (!isExpired && Date.parse(periodEnd) < mountTimeMs)) {
      return t(`subscription.settings.periodWithoutDate.${periodStatus}`);
    }
    const date = new Date(periodEnd).toLocaleDateString(undefined, DATE_FORMAT);
    return t(`subscription.settings.periodWithDate.${periodStatus}`, { date });
  }

  return (
    <Row
      label={t(`subscription.settings.status.${isExpired ? "expired" : plan}`)}
      description={describePeriod()}
    />
  );
}

function ManageRow() {
  const { t } = useTranslation();
  const { storeAccount } = useServices();
  const { mutate: openSubscriptionPage, isPending } = useMutation({
    mutationFn: () => storeAccount.openSubscriptionPage(),
    onError: () => showToast({ message: t("subscription.settings.manageFailed"), isError: true }),
  });
  return (
    <Row
      label={t("subscription.settings.manage")}
      trailing={<Icon icon={ExternalLink} tone="muted" />}
      isDisabled={isPending}
      onPress={openSubscriptionPage}
    />
  );
}
