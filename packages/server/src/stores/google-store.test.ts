import { startFakeGooglePlay } from "@filbert/dev/backend/providers/fake-google-play";
import { afterAll, expect, it } from "vitest";

import { parseConfig } from "../config";
import { SERVER_ENVIRONMENT } from "../testing/environment";
import { PROVIDER_FAILURES, startRecordingServer } from "../testing/recording-server";
import { UpstreamError } from "../upstream";
import { GoogleStore } from "./google-store";

const PAST = "2021-01-01T00:00:00Z";
const FUTURE = "2100-01-01T00:00:00.123456789Z";
const INVALID_RECEIPT = { code: "invalid_receipt" };

/** Its token endpoint verifies the assertion's signature and claims. */
const googlePlay = await startFakeGooglePlay();
afterAll(() => googlePlay.close());

function createPurchaseHandler({ state = "ACTIVE", expiryTime = FUTURE, ...overrides } = {}) {
  return (response) =>
    response.json({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [{ productId: "filbert.pro.monthly", expiryTime }],
      ...overrides,
    });
}

async function startStore(
  handleRequest,
  { tokenUrl = `${googlePlay.url}/token`, timeoutMs = 20_000 } = {},
) {
  const { url, requests } = await startRecordingServer(handleRequest);
  const { google } = parseConfig({
    ...SERVER_ENVIRONMENT,
    ...googlePlay.environment,
    GOOGLE_PLAY_API_URL: url,
  });
  google.GOOGLE_SERVICE_ACCOUNT_JSON.token_uri = tokenUrl;
  return { store: new GoogleStore(google, timeoutMs), requests };
}

it("sends the purchase token as one path segment of subscriptionsv2", async () => {
  const { store, requests } = await startStore(createPurchaseHandler());

  await store.fetchSubscription("a/b?c");

  expect(requests[0].originalUrl).toBe(
    "/androidpublisher/v3/applications/app.filbert.studio/purchases/subscriptionsv2/tokens/a%2Fb%3Fc",
  );
});

it("returns the plan, the expiry time and the linked purchase token", async () => {
  const { store } = await startStore(createPurchaseHandler({ linkedPurchaseToken: "old" }));

  expect(await store.fetchSubscription("new")).toEqual({
    storeIds: ["google:new", "google:old"],
    status: { plan: "monthly", periodEnd: new Date("2100-01-01T00:00:00.123Z"), isActive: true },
  });
});

it.each([
  ["ACTIVE", FUTURE, true],
  ["IN_GRACE_PERIOD", FUTURE, true],
  ["CANCELED", FUTURE, true],
  ["CANCELED", PAST, false],
  ["ON_HOLD", FUTURE, false],
  ["PAUSED", FUTURE, false],
  ["EXPIRED", FUTURE, false],
  ["PENDING", FUTURE, false],
])("converts %s with expiry time %s to isActive %s", async (state, expiryTime, isActive) => {
  const { store } = await startStore(createPurchaseHandler({ state, expiryTime }));

  expect((await store.fetchSubscription("token")).status.isActive).toBe(isActive);
});

it("selects the plan that expires last after a deferred plan change", async () => {
  const lineItems = [
    { productId: "filbert.pro.monthly", expiryTime: PAST },
    { productId: "filbert.pro.yearly", expiryTime: FUTURE },
  ];
  const { store } = await startStore(createPurchaseHandler({ lineItems }));

  expect((await store.fetchSubscription("token")).status.plan).toBe("yearly");
});

it("refuses a purchase of another product", async () => {
  const { store } = await startStore(
    createPurchaseHandler({ lineItems: [{ productId: "other", expiryTime: FUTURE }] }),
  );

  await expect(store.fetchSubscription("token")).rejects.toMatchObject(INVALID_RECEIPT);
});

it.each([400, 404, 410])("refuses a token that Google answers with HTTP %i", async (code) => {
  const { store } = await startStore((response) => response.status(code).json({ error: { code } }));

  await expect(store.fetchSubscription("token")).rejects.toMatchObject(INVALID_RECEIPT);
});

it.each(PROVIDER_FAILURES)(
  "reports an upstream error when the API %s",
  async (_name, handleRequest) => {
    const { store } = await startStore(handleRequest, { timeoutMs: 200 });

    await expect(store.fetchSubscription("token")).rejects.toThrow(UpstreamError);
  },
);

it("reports an upstream error when Google refuses the service account", async () => {
  const oauth = await startRecordingServer((response) =>
    response.status(400).json({ error: "invalid_grant" }),
  );
  const { store } = await startStore(createPurchaseHandler(), { tokenUrl: oauth.url });

  await expect(store.fetchSubscription("token")).rejects.toThrow("Google OAuth returned HTTP 400");
});

it.each([
  ["reuses a valid access token", 3599, createPurchaseHandler(), 1],
  ["replaces an access token that is about to expire", 30, createPurchaseHandler(), 2],
  [
    "replaces an access token that the API has refused",
    3599,
    (response) => response.sendStatus(401),
    2,
  ],
])("%s", async (_name, lifetimeSeconds, handleRequest, expectedCount) => {
  const oauth = await startRecordingServer((response) =>
    response.json({ access_token: "access", expires_in: lifetimeSeconds }),
  );
  const { store } = await startStore(handleRequest, { tokenUrl: oauth.url });

  await Promise.allSettled([store.fetchSubscription("first")]);
  await Promise.allSettled([store.fetchSubscription("second")]);

  expect(oauth.requests).toHaveLength(expectedCount);
});
