import { z } from "zod";

const planSchema = z.enum(["monthly", "yearly"]);
export type Plan = z.infer<typeof planSchema>;

/** The subscription products, which have the same ids in both stores. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: "filbert.pro.monthly",
  yearly: "filbert.pro.yearly",
};

export function findPlan(productId: string | undefined): Plan | undefined {
  return planSchema.options.find((plan) => PRODUCT_IDS[plan] === productId);
}

const storeTokenSchema = z.string().regex(/^[!-~]+$/, "must be printable ASCII without spaces");

/** The body of `PUT /me/entitlement`: the store's proof of purchase. */
export const receiptSchema = z.discriminatedUnion("store", [
  z.object({ store: z.literal("apple"), signedTransaction: storeTokenSchema.max(32_768) }),
  z.object({ store: z.literal("google"), purchaseToken: storeTokenSchema.max(2048) }),
]);
export type Receipt = z.infer<typeof receiptSchema>;

/** The response of `PUT` and `GET /me/entitlement`. Dates are null without a linked subscription. */
export const entitlementResponseSchema = z.object({
  tier: z.enum(["free", "pro"]),
  plan: z.enum([...planSchema.options, "none"]),
  periodEnd: z.iso.datetime().nullable(),
  assistUsed: z.int().nonnegative(),
  assistPeriodStart: z.iso.datetime().nullable(),
  assistResetsAt: z.iso.datetime().nullable(),
});
export type EntitlementResponse = z.infer<typeof entitlementResponseSchema>;
