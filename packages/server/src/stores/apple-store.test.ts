import { jwtVerify } from "jose";
import { expect, it } from "vitest";

import { parseConfig } from "../config";
import {
  apiKeyPair,
  APPLE_ENVIRONMENT,
  appleSigner,
  createAppleSigner,
} from "../testing/app-store";
import { SERVER_ENVIRONMENT } from "../testing/environment";
import { PROVIDER_FAILURES, startRecordingServer } from "../testing/recording-server";
import { UpstreamError } from "../upstream";
import { AppleStore } from "./apple-store";

const PAST = Date.UTC(2021, 0, 1);
const FUTURE = Date.UTC(2100, 0, 1);
const INVALID_RECEIPT = { code: "invalid_receipt" };

function signTransaction(overrides, signer = appleSigner) {
  return signer.signPayload({
    bundleId: "app.filbert.studio",
    environment: "Production",
    originalTransactionId: "1000",
    transactionId: "1001",
    productId: "filbert.pro.monthly",
    expiresDate: FUTURE,
    ...overrides,
  });
}

/** Answers Get All Subscription Statuses. */
function createStatusHandler({
  status = 1,
  environment = "Production",
  transaction,
  renewal,
  signer,
} = {}) {
  return async (response) => {
    const item = {
      status,
      originalTransactionId: "1000",
      signedTransactionInfo: await signTransaction({ environment, ...transaction }, signer),
      signedRenewalInfo: await appleSigner.signPayload({ environment, ...renewal }),
    };
    response.json({
      environment,
      data: [{ subscriptionGroupIdentifier: "1", lastTransactions: [item] }],
    });
  };
}

async function startStore(handleRequest, { settings, timeoutMs = 20_000 } = {}) {
  const { url, requests } = await startRecordingServer(handleRequest);
  const config = parseConfig({
    ...SERVER_ENVIRONMENT,
    ...APPLE_ENVIRONMENT,
    APPLE_PRODUCTION_API_URL: url,
    APPLE_SANDBOX_API_URL: `${url}/sandbox`,
    ...settings,
  });
  return { store: new AppleStore(config.apple, timeoutMs), requests };
}

it("requests the original transaction's status with a signed API token", async () => {
  const { store, requests } = await startStore(createStatusHandler());

  await store.fetchSubscription(await signTransaction());

  const token = requests[0].get("Authorization").replace("Bearer ", "");
  const { payload } = await jwtVerify(token, apiKeyPair.publicKey);
  expect(requests[0].path).toBe("/inApps/v1/subscriptions/1000");
  expect(payload).toMatchObject({
    iss: "issuer-id",
    aud: "appstoreconnect-v1",
    bid: "app.filbert.studio",
  });
});

it("takes the plan and period from Apple's status, not from the client's transaction", async () => {
  const { store } = await startStore(
    createStatusHandler({ transaction: { productId: "filbert.pro.yearly" } }),
  );

  const subscription = await store.fetchSubscription(await signTransaction({ expiresDate: PAST }));

  expect(subscription).toEqual({
    storeIds: ["apple:Production:1000"],
    status: { plan: "yearly", periodEnd: new Date(FUTURE), isActive: true },
  });
});

it.each([
  ["expired", { status: 2, transaction: { expiresDate: PAST } }, false, PAST],
  ["billing retry", { status: 3, transaction: { expiresDate: PAST } }, false, PAST],
  [
    "grace period",
    { status: 4, transaction: { expiresDate: PAST }, renewal: { gracePeriodExpiresDate: FUTURE } },
    true,
    FUTURE,
  ],
  ["revoked", { status: 5, transaction: { revocationDate: PAST } }, false, PAST],
])("converts the %s status", async (_name, response, isActive, periodEndMs) => {
  const { store } = await startStore(createStatusHandler(response));

  const { status } = await store.fetchSubscription(await signTransaction());

  expect(status).toMatchObject({ isActive, periodEnd: new Date(periodEndMs) });
});

it.each([
  ["that is not a JWS", () => "text"],
  ["signed under another root certificate", () => signTransaction({}, createAppleSigner())],
  [
    "with a wrong signature",
    async () => (await signTransaction()).replace(/[^.]+$/, "A".repeat(86)),
  ],
  ["of another app", () => signTransaction({ bundleId: "other.app" })],
  ["from Xcode", () => signTransaction({ environment: "Xcode" })],
  ["from LocalTesting", () => signTransaction({ environment: "LocalTesting" })],
  ["from the sandbox, by default", () => signTransaction({ environment: "Sandbox" })],
])("refuses a transaction %s", async (_name, createTransaction) => {
  const { store } = await startStore(createStatusHandler());

  await expect(store.fetchSubscription(await createTransaction())).rejects.toMatchObject(
    INVALID_RECEIPT,
  );
});

it("checks a sandbox transaction with the sandbox API when that environment is enabled", async () => {
  const settings = { APPLE_ENVIRONMENTS: "Production, Sandbox" };
  const { store, requests } = await startStore(createStatusHandler({ environment: "Sandbox" }), {
    settings,
  });

  await store.fetchSubscription(await signTransaction({ environment: "Sandbox" }));

  expect(requests.map(({ path }) => path)).toEqual(["/sandbox/inApps/v1/subscriptions/1000"]);
});

it.each([
  ["does not know", (response) => response.status(404).json({ errorCode: 4040010 })],
  ["reports as another product", createStatusHandler({ transaction: { productId: "other" } })],
])("refuses a transaction that Apple %s", async (_name, handleRequest) => {
  const { store } = await startStore(handleRequest);

  await expect(store.fetchSubscription(await signTransaction())).rejects.toMatchObject(
    INVALID_RECEIPT,
  );
});

it.each([
  ...PROVIDER_FAILURES,
  [
    "signs the status under another root certificate",
    createStatusHandler({ signer: createAppleSigner() }),
  ],
])("reports an upstream error when the API %s", async (_name, handleRequest) => {
  const { store } = await startStore(handleRequest, { timeoutMs: 200 });

  await expect(store.fetchSubscription(await signTransaction())).rejects.toThrow(UpstreamError);
});
