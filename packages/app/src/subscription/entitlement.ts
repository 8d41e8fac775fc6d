import { z } from "zod";

import { PLANS, type StoreEntitlement, TIERS, UNSUBSCRIBED_ENTITLEMENT } from "./billing";

export const entitlementSchema = z.object({
  tier: z.enum(TIERS),
  plan: z.enum([...PLANS, "none"]),
  periodEnd: z.iso.datetime().nullable(),
  assistUsed: z.int().nonnegative(),
  assistPeriodStart: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const INITIAL_ENTITLEMENT: Entitlement = {
  ...UNSUBSCRIBED_ENTITLEMENT,
  assistUsed: 0,
  // The epoch stands for "no period yet": the backend starts the first one.
  assistPeriodStart: new Date(0).toISOString(),
};

export function isSubscriptionExpired({ tier, plan }: StoreEntitlement): boolean {
  return tier === "free" && plan !== "none";
}
