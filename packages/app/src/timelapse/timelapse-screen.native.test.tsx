import { screen } from "@testing-library/react-native";

import { pressControl, renderArtworkScreen } from "../export/testing/render-artwork-screen";

test("the replay stops at its end", async () => {
  await renderArtworkScreen("timelapse");

  await pressControl("radio", "8×");

  expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen();
});

test("Pause stops the replay", async () => {
  await renderArtworkScreen("timelapse");

  await pressControl("button", "Pause");

  expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
});

test("Export video opens the Paywall for a free artist", async () => {
  await renderArtworkScreen("timelapse");

  await pressControl("button", "Export video, Pro");

  expect(await screen.findByRole("heading", { name: "Filbert Pro" })).toBeOnTheScreen();
});

test("Pro saves the video to photos", async () => {
  const { photoLibrary } = await renderArtworkScreen("timelapse", { isPro: true });

  await pressControl("button", "Export video");
  await pressControl("button", "Save to photos");

  await screen.findByText("Saved to photos");
  expect(photoLibrary.receivedFiles).toMatchObject([{ name: "Harbor time-lapse.mp4" }]);
});
