import { createProUser, TestUser } from "@filbert/dev/backend/test-user";
import { expect, it } from "vitest";

import { describeContract, setControls } from "../testing/contract";
import { readBytes, readError } from "../testing/responses";

const PAST_DATE = "2020-01-01T00:00:00.000Z";

describeContract((server) => {
  it("reports the free tier for an unknown user", async () => {
    expect(await new TestUser(server.url).getEntitlement()).toEqual({
      tier: "free",
      plan: "none",
      periodEnd: null,
      assistUsed: 0,
      assistPeriodStart: null,
      assistResetsAt: null,
    });
  });

  it("returns the store's plan and period end for a receipt", async () => {
    const subscription = { plan: "yearly", periodEnd: "2099-05-06T07:08:09.000Z" };

    const response = await new TestUser(server.url).sendReceipt(subscription);

    expect(await response.json()).toMatchObject({ ...subscription, tier: "pro", assistUsed: 0 });
  });

  it("reports the free tier for an expired subscription", async () => {
    const user = await createProUser(server.url);

    await user.sendReceipt({ periodEnd: PAST_DATE });

    expect(await user.getEntitlement()).toMatchObject({ tier: "free", periodEnd: PAST_DATE });
  });

  it("refuses a receipt that the store does not know, whatever tier the client claims", async () => {
    const receipt = { store: "google", purchaseToken: "unknown", tier: "pro" };

    const response = await new TestUser(server.url).sendRequest("PUT", "/me/entitlement", receipt);

    expect(await readError(response)).toBe("422 invalid_receipt");
  });

  it("refuses a job without a subscription", async () => {
    expect(await readError(await new TestUser(server.url).sendJob())).toBe(
      "403 subscription_required",
    );
  });

  it("refuses a job after the subscription has expired", async () => {
    const user = new TestUser(server.url);
    await user.sendReceipt({ periodEnd: PAST_DATE });

    expect(await readError(await user.sendJob())).toBe("403 subscription_required");
  });

  it("treats an uppercase bearer ID as the same user", async () => {
    const user = await createProUser(server.url);

    const entitlement = await new TestUser(server.url, user.id.toUpperCase()).getEntitlement();

    expect(entitlement.tier).toBe("pro");
  });

  it("shares the quota between the devices of one subscription", async () => {
    const firstDevice = await createProUser(server.url);
    const secondDevice = await createProUser(server.url, firstDevice.subscriptionId);

    await firstDevice.runJob();

    expect(await secondDevice.getUsedCount()).toBe(1);
  });

  it("keeps the quota after a plan change", async () => {
    const user = await createProUser(server.url);
    await setControls(user, { assistUsed: 12 });

    await user.sendReceipt({ plan: "yearly" });

    expect(await user.getEntitlement()).toMatchObject({ plan: "yearly", assistUsed: 12 });
  });

  it("deletes the user's subscription link", async () => {
    const user = await createProUser(server.url);

    await user.sendRequest("DELETE", "/me");

    expect(await user.getEntitlement()).toMatchObject({ tier: "free", plan: "none" });
  });

  it("deletes the user's jobs", async () => {
    const user = await createProUser(server.url);
    const job = await user.runJob();

    await user.sendRequest("DELETE", "/me");

    expect(await readError(await user.sendRequest("GET", `/assist/jobs/${job.id}`))).toBe(
      "404 not_found",
    );
  });

  it("confirms the deletion of a user who has no records", async () => {
    expect((await new TestUser(server.url).sendRequest("DELETE", "/me")).status).toBe(204);
  });

  it("keeps the subscription and its quota after the user is deleted", async () => {
    const user = await createProUser(server.url);
    const job = await user.runJob();
    await readBytes(await user.sendRequest("GET", job.resultUrl));
    await user.sendRequest("DELETE", "/me");

    const newUser = await createProUser(server.url, user.subscriptionId);

    expect(await newUser.getEntitlement()).toMatchObject({ tier: "pro", assistUsed: 1 });
  });

  it("refunds a result that was never downloaded when the user is deleted", async () => {
    const user = await createProUser(server.url);
    await setControls(user, { assistUsed: 5 });
    await user.runJob();

    await user.sendRequest("DELETE", "/me");

    const newUser = await createProUser(server.url, user.subscriptionId);
    expect(await newUser.getUsedCount()).toBe(5);
  });
});
