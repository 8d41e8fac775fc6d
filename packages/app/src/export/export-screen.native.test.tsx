import { act, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../components/ui/testing/press-button";
import { pressControl, renderArtworkScreen } from "./testing/render-artwork-screen";

test("a free export starts at the largest free size", async () => {
  await renderArtworkScreen("export");

  expect(await screen.findByText("1080 × 54 px")).toBeOnTheScreen();
});

test("the size follows the scale", async () => {
  await renderArtworkScreen("export");

  await pressControl("radio", "25%");

  expect(screen.getByText("500 × 25 px")).toBeOnTheScreen();
});

test.each([
  ["radio", "PSD, Pro"],
  ["radio", "100%, Pro"],
  ["switch", "Transparent background, Pro"],
])("the locked %s %j opens the Paywall", async (role, name) => {
  await renderArtworkScreen("export");

  await pressControl(role, name);

  expect(await screen.findByRole("heading", { name: "Filbert Pro" })).toBeOnTheScreen();
});

test("JPEG has a quality slider in place of the transparency switch", async () => {
  await renderArtworkScreen("export");

  await pressControl("radio", "JPEG");

  expect(screen.getByLabelText("Quality")).toBeOnTheScreen();
  expect(screen.queryByRole("switch")).toBeNull();
});

test("PSD starts transparent even after transparency was turned off for PNG", async () => {
  await renderArtworkScreen("export", { isPro: true });
  await pressControl("switch", "Transparent background");

  await pressControl("radio", "PSD");

  expect(screen.getByRole("switch", { checked: true })).toBeOnTheScreen();
});

test("an expired subscription turns a selected PSD into a free PNG", async () => {
  const { billing } = await renderArtworkScreen("export", { isPro: true });
  await pressControl("radio", "PSD");

  await act(async () => billing.expirePlan());

  expect(await screen.findByText("1080 × 54 px")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "PNG" })).toBeChecked();
});

test("denied photo permission prompts for the settings", async () => {
  const { photoLibrary } = await renderArtworkScreen("export");
  photoLibrary.isPermissionDenied = true;

  await pressButton("Save to photos");

  expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

test("Share works without photo permission", async () => {
  const { photoLibrary, shareSheet } = await renderArtworkScreen("export", { title: 'a/b: "c"' });
  photoLibrary.isPermissionDenied = true;

  await pressButton("Share");

  await waitFor(() => expect(shareSheet.receivedFiles).toMatchObject([{ name: "a b c.png" }]));
});

test("a full disk is named as the cause of a failure", async () => {
  const { fileStore } = await renderArtworkScreen("export");
  await screen.findByText("1080 × 54 px");
  fileStore.isFull = true;

  await pressButton("Share");

  expect(await screen.findByText(/^Storage is full. Free up/)).toBeOnTheScreen();
  fileStore.isFull = false;
});
