import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../components/ui/testing/press-button";
import { pressControl, renderArtworkScreen } from "../export/testing/render-artwork-screen";

/** Gives every animation frame the same time, so that the replay cannot end by itself. */
function freezeFrameTime() {
  jest
    .spyOn(globalThis, "requestAnimationFrame")
    .mockImplementation((callback) => setTimeout(() => callback(0), 16));
}

afterEach(() => jest.restoreAllMocks());

test("the replay stops at its end", async () => {
  await renderArtworkScreen("timelapse");
  await pressControl("radio", "8×");

  // The replay starts once its picture has a size and is loaded.
  await fireEvent(screen.getByRole("img").parent, "layout", {
    nativeEvent: { layout: { width: 300, height: 300 } },
  });

  expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen();
});

test("Pause stops the replay", async () => {
  freezeFrameTime();
  await renderArtworkScreen("timelapse");

  await pressButton("Pause");

  expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
});

test("Export video opens the Paywall for a free artist", async () => {
  await renderArtworkScreen("timelapse");

  await pressButton("Export video, Pro");

  expect(await screen.findByRole("heading", { name: "Filbert Pro" })).toBeOnTheScreen();
});

test("Cancel ends a video export and saves nothing", async () => {
  const services = await renderArtworkScreen("timelapse", { isPro: true });
  let resumeEncoding;
  const encoding = new Promise((resolve) => (resumeEncoding = resolve));
  jest.spyOn(services.videoEncoder, "appendFrames").mockReturnValue(encoding);
  await pressButton("Export video");
  await pressButton("Save to photos");

  await pressButton("Cancel");
  await act(async () => resumeEncoding());

  await waitFor(() => expect(services.temporaryFiles.fileCount).toBe(0));
  expect(services.photoLibrary.receivedFiles).toEqual([]);
});

test("Pro saves the video to photos", async () => {
  const { photoLibrary } = await renderArtworkScreen("timelapse", { isPro: true });

  await pressButton("Export video");
  await pressButton("Save to photos");

  await screen.findByText("Saved to photos");
  expect(photoLibrary.receivedFiles).toMatchObject([{ name: "Harbor time-lapse.mp4" }]);
});
