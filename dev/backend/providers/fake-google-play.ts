import { generateKeyPairSync, randomUUID } from "node:crypto";

import { PRODUCT_IDS } from "@filbert/protocol/entitlement";
import express from "express";
import { jwtVerify } from "jose";

import { parseFakePurchaseToken } from "../fake-receipt";
import { startLoopbackServer } from "../loopback-server";

const CLIENT_EMAIL = "filbert-dev@example.test";
const PURCHASE_ROUTE =
  "/androidpublisher/v3/applications/app.filbert.studio/purchases/subscriptionsv2/tokens/:token";

/** Every token of one fake subscription links to this one, as Play's tokens do after a plan change. */
export function getOriginalPurchaseToken(subscriptionId: string): string {
  return `original.${subscriptionId}`;
}

function describeFakePurchase(purchaseToken: string): object | undefined {
  const subscription = parseFakePurchaseToken(purchaseToken);
  if (!subscription) return undefined;
  const isExpired = new Date(subscription.periodEnd) <= new Date();
  return {
    kind: "androidpublisher#subscriptionPurchaseV2",
    subscriptionState: isExpired ? "SUBSCRIPTION_STATE_EXPIRED" : "SUBSCRIPTION_STATE_ACTIVE",
    linkedPurchaseToken: getOriginalPurchaseToken(subscription.subscriptionId),
    lineItems: [{ productId: PRODUCT_IDS[subscription.plan], expiryTime: subscription.periodEnd }],
  };
}

/** Google's OAuth token endpoint and `subscriptionsv2.get`. `environment` configures a server for it. */
export async function startFakeGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const accessToken = randomUUID();
  const app = express();
  const server = await startLoopbackServer(app);
  const tokenUrl = `${server.url}/token`;

  async function isValidAssertion(assertion: string): Promise<boolean> {
    const claims = { issuer: CLIENT_EMAIL, audience: tokenUrl, requiredClaims: ["iat", "exp"] };
    const token = await jwtVerify(assertion, publicKey, claims).catch(() => undefined);
    return token?.payload.scope === "https://www.googleapis.com/auth/androidpublisher";
  }

  app.post("/token", express.urlencoded(), async ({ body }, response) => {
    const isJwtGrant = body.grant_type === "urn:ietf:params:oauth:grant-type:jwt-bearer";
    if (isJwtGrant && (await isValidAssertion(body.assertion))) {
      response.json({ access_token: accessToken, token_type: "Bearer", expires_in: 3599 });
    } else {
      response.status(400).json({ error: "invalid_grant" });
    }
  });

  app.get(PURCHASE_ROUTE, (request, response) => {
    if (request.get("Authorization") !== `Bearer ${accessToken}`) {
      response.status(401).json({ error: { code: 401, status: "UNAUTHENTICATED" } });
      return;
    }
    const purchase = describeFakePurchase(request.params.token);
    if (purchase) response.json(purchase);
    else response.status(400).json({ error: { code: 400, message: "Invalid Value" } });
  });

  const environment = {
    GOOGLE_PLAY_API_URL: server.url,
    GOOGLE_SERVICE_ACCOUNT_JSON: JSON.stringify({
      client_email: CLIENT_EMAIL,
      private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
      token_uri: tokenUrl,
    }),
  };
  return { ...server, environment };
}
