import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { pressButton } from "../components/ui/testing/press-button";
import { emitAppEvent } from "../testing/app-events";
import { createTestServices, renderApp } from "../testing/render-app";

let services;

beforeEach(() => {
  services = createTestServices();
  AppState.addEventListener.mockClear();
});

async function renderSettings() {
  await renderApp({ url: "/settings", services });
}

async function renderPaywall() {
  await renderSettings();
  await pressButton("Get Filbert Pro");
}

function mockEntitlement(entitlement) {
  jest.spyOn(services.billing, "getEntitlement").mockResolvedValue(entitlement);
}

describe("Paywall", () => {
  test("highlights the feature that opened it", async () => {
    await renderApp({ url: "/paywall?feature=layers", services });
    await screen.findByRole("button", { name: "Subscribe" });

    expect(screen.getByRole("heading", { name: "Up to 24 layers" })).toBeOnTheScreen();
  });

  test("buys the selected plan and returns to the previous screen", async () => {
    await renderPaywall();

    await fireEvent.press(await screen.findByRole("radio", { name: "Monthly, $4.99 per month" }));
    await pressButton("Subscribe");

    expect(await screen.findByText("Pro, monthly")).toBeOnTheScreen();
  });

  test.each([
    ["Subscribe", { purchaseOutcome: "failed" }, "The purchase didn't go through"],
    ["Subscribe", { purchaseOutcome: "pending" }, "Waiting for approval"],
    ["Subscribe", { purchaseOutcome: "suspended" }, "Your plan is paused or on hold"],
    ["Restore", { hasRestorablePlan: true }, "Pro, yearly"],
    ["Restore", { hasRestorablePlan: false }, "Nothing to restore"],
    ["Restore", { isUnreachable: true }, "Purchases can't be restored"],
  ])("%s with the store at %j shows %j", async (buttonName, storeFields, expectedText) => {
    Object.assign(services.billing, storeFields);
    await renderPaywall();

    await pressButton(buttonName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("shows no dialog when the payment is canceled", async () => {
    services.billing.purchaseOutcome = "canceled";
    await renderPaywall();

    await pressButton("Subscribe");
    await screen.findByRole("button", { name: "Subscribe", busy: false });

    expect(screen.queryByRole("button", { name: "Done" })).toBeNull();
  });

  test("closes when a purchase is approved outside the app", async () => {
    await renderPaywall();
    await screen.findByRole("button", { name: "Subscribe" });

    await act(() => services.billing.activatePlan("yearly"));

    expect(await screen.findByText("Pro, yearly")).toBeOnTheScreen();
  });

  test("offers no Subscribe without prices", async () => {
    services.billing.isUnreachable = true;

    await renderPaywall();

    expect(await screen.findByText(/Prices can't be loaded/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();
  });

  test("loads the prices on a retry", async () => {
    jest.spyOn(services.billing, "getProducts").mockRejectedValueOnce(new Error("network error"));
    await renderPaywall();

    await pressButton("Try again");

    expect(await screen.findByText(/Renews at \$29.99 every year/)).toBeOnTheScreen();
  });

  test.each([
    ["Terms of use", /Pro includes 80 images a month/],
    ["Privacy policy", /We keep one counter for each subscription/],
  ])("links to %s", async (title, expectedText) => {
    await renderPaywall();

    await fireEvent.press(await screen.findByRole("link", { name: title }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  const periodEnd = "2130-06-15T12:00:00.000Z";

  test.each([
    ["pro", "renewing", periodEnd, /^Renews on .*2130/],
    ["pro", "canceled", periodEnd, /^Expires on .*2130/],
    ["pro", "renewing", null, /^Renews automatically/],
    ["pro", "renewing", "2020-06-15T12:00:00.000Z", /^Renews automatically/],
    ["free", "canceled", periodEnd, /^Expired on .*2130/],
  ])("tier %s, %s, with periodEnd %s shows %s", async (tier, renewalStatus, date, expectedText) => {
    mockEntitlement({ tier, plan: "monthly", periodEnd: date });
    services.billing.setRenewalStatus(renewalStatus);

    await renderSettings();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("shows a cancellation made through Manage", async () => {
    services.billing.activatePlan("monthly");
    await renderSettings();
    await screen.findByText(/^Renews on/);

    await pressButton("Manage subscription");

    expect(await screen.findByText(/^Expires on/)).toBeOnTheScreen();
  });

  test("is refreshed on returning to the foreground", async () => {
    await renderSettings();
    await screen.findByText("Free");
    mockEntitlement({ tier: "pro", plan: "yearly", periodEnd });

    await act(() => emitAppEvent("change", "active"));

    expect(await screen.findByText("Pro, yearly")).toBeOnTheScreen();
  });
});
