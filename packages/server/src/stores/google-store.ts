import { findPlan } from "@filbert/protocol/entitlement";
import { ApiError } from "@filbert/protocol/errors";
import { SignJWT } from "jose";
import { z } from "zod";

import type { GoogleConfig } from "../config";
import { fetchJson, UpstreamError } from "../upstream";
import type { StoreSubscription } from "./store-subscription";

const OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const TOKEN_EXPIRY_MARGIN_MS = 60_000;

/** CANCELED means that renewal is off. The subscription lasts until its expiry time. */
const ENTITLED_STATES = new Set([
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
]);

/** The purchase token is malformed, unknown, or expired more than 60 days ago. */
const INVALID_TOKEN_STATUSES = new Set<number | undefined>([400, 404, 410]);

const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});
type Purchase = z.infer<typeof purchaseSchema>;

/** A client of the Google Play Developer API's `purchases.subscriptionsv2.get`. */
export class GoogleStore {
  private accessToken: { value: string; expiresAtMs: number } | undefined;

  constructor(
    private readonly config: GoogleConfig,
    private readonly timeoutMs: number,
  ) {}

  async fetchSubscription(purchaseToken: string): Promise<StoreSubscription> {
    const { subscriptionState, linkedPurchaseToken, lineItems } =
      await this.fetchPurchase(purchaseToken);
    const tokens = linkedPurchaseToken ? [purchaseToken, linkedPurchaseToken] : [purchaseToken];
    // A deferred plan change lists both plans. An item that is not paid yet has no expiry time.
    const [latestPeriod] = lineItems
      .flatMap(({ productId, expiryTime }) => {
        const plan = findPlan(productId);
        return plan && expiryTime ? [{ plan, periodEnd: expiryTime }] : [];
      })
      .toSorted((first, second) => second.periodEnd.getTime() - first.periodEnd.getTime());
    if (!latestPeriod) throw new ApiError("invalid_receipt", "purchaseToken has no paid Pro plan");
    const isActive = ENTITLED_STATES.has(subscriptionState) && latestPeriod.periodEnd > new Date();
    return {
      storeIds: tokens.map((token) => `google:${token}`),
      status: { ...latestPeriod, isActive },
    };
  }

  private async fetchPurchase(purchaseToken: string): Promise<Purchase> {
    const { GOOGLE_PLAY_API_URL, GOOGLE_PACKAGE_NAME } = this.config;
    const applicationUrl = `${GOOGLE_PLAY_API_URL}/androidpublisher/v3/applications/${GOOGLE_PACKAGE_NAME}`;
    const url = `${applicationUrl}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
    const signal = AbortSignal.timeout(this.timeoutMs);
    const accessToken = await this.getAccessToken(signal);
    try {
      return await fetchJson(url, {
        serviceName: "Google Play",
        responseSchema: purchaseSchema,
        headers: { Authorization: `Bearer ${accessToken}` },
        signal,
      });
    } catch (error) {
      if (!(error instanceof UpstreamError)) throw error;
      if (error.httpStatus === 401) this.accessToken = undefined;
      if (!INVALID_TOKEN_STATUSES.has(error.httpStatus)) throw error;
      throw new ApiError("invalid_receipt", "Google Play rejected purchaseToken");
    }
  }

  /** The OAuth 2.0 JWT bearer grant of RFC 7523. */
  private async getAccessToken(signal: AbortSignal): Promise<string> {
    if (this.accessToken && Date.now() < this.accessToken.expiresAtMs)
      return this.accessToken.value;
    const account = this.config.GOOGLE_SERVICE_ACCOUNT_JSON;
    const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt()
      .setExpirationTime("10 minutes")
      .sign(account.private_key);
    const token = await fetchJson(account.token_uri, {
      serviceName: "Google OAuth",
      responseSchema: accessTokenSchema,
      method: "POST",
      body: new URLSearchParams({
        grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
        assertion,
      }),
      signal,
    });
    const expiresAtMs = Date.now() + token.expires_in * 1000 - TOKEN_EXPIRY_MARGIN_MS;
    this.accessToken = { value: token.access_token, expiresAtMs };
    return token.access_token;
  }
}
