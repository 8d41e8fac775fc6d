import { screen, waitFor } from "@testing-library/react-native";

import { useDialogQueue } from "../components/ui/dialog-requests";
import { pressControl, renderArtworkScreen } from "./testing/render-artwork-screen";

beforeEach(() => useDialogQueue.setState({ entries: [] }));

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

test("denied photo permission prompts for the settings", async () => {
  const { photoLibrary } = await renderArtworkScreen("export");
  photoLibrary.isPermissionDenied = true;

  await pressControl("button", "Save to photos");

  expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

test("Share works without photo permission", async () => {
  const { photoLibrary, shareSheet } = await renderArtworkScreen("export", { title: 'a/b: "c"' });
  photoLibrary.isPermissionDenied = true;

  await pressControl("button", "Share");

  await waitFor(() => expect(shareSheet.receivedFiles).toMatchObject([{ name: "a b c.png" }]));
});

test("a full disk is named as the cause of a failure", async () => {
  const { fileStore } = await renderArtworkScreen("export");
  await screen.findByText("1080 × 54 px");
  fileStore.isFull = true;

  await pressControl("button", "Share");

  expect(await screen.findByText(/^Storage is full. Free up/)).toBeOnTheScreen();
  fileStore.isFull = false;
});
