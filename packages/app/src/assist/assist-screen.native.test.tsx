import { createArtwork } from "@filbert/engine/gallery/gallery";
import { renderImage } from "@filbert/engine/graphics/images";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { router } from "expo-router";

import { createDeviceBackendConnection } from "../services/device/backend-connection";
import { createTestServices, renderApp } from "../testing/render-app";
import { storeJob, useAssistStore } from "./assist-store";

async function renderStudioAssist() {
  const services = createTestServices();
  services.billing.activatePlan("monthly");
  services.backend.network.setOffline(true);
  const { id } = await createArtwork(services, {
    title: "Heron",
    layerName: "Lines",
    width: 64,
    height: 64,
    background: "white",
  });
  await renderApp({ services, url: `/artwork/${id}` });
  await screen.findByRole("button", { name: "More" });
  await act(() => router.push(`/artwork/${id}/assist`));
  return { services, artworkId: id };
}

function showJob(artworkId, status) {
  const request = { mode: "reference", prompt: "A heron", aspectRatio: 1 };
  const canvas = { width: 64, height: 64 };
  return act(() =>
    storeJob({
      artworkId,
      status,
      request,
      canvas,
      layerId: "layer",
      idempotencyKey: "key",
      jobId: "job",
    }),
  );
}

test("Generate is disabled without a connection", async () => {
  await renderStudioAssist();

  await userEvent.paste(await screen.findByLabelText("Prompt"), "A heron");

  expect(screen.getByText("Needs a connection.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Generate" })).toBeDisabled();
});

test("Colorize says that the active layer is empty", async () => {
  await renderStudioAssist();

  await userEvent.press(await screen.findByRole("radio", { name: "Colorize" }));

  expect(screen.getByText(/This layer is empty/)).toBeOnTheScreen();
});

test("a prompt over the limit shows the limit", async () => {
  await renderStudioAssist();

  await userEvent.paste(await screen.findByLabelText("Prompt"), "a".repeat(1001));

  expect(screen.getByText("Use at most 1,000 characters.")).toBeOnTheScreen();
});

test("Cancel returns to the form with the prompt that was typed", async () => {
  const { artworkId } = await renderStudioAssist();
  await userEvent.paste(await screen.findByLabelText("Prompt"), "A heron");
  await showJob(artworkId, "submitting");

  await userEvent.press(screen.getByRole("button", { name: "Cancel" }));

  expect(screen.getByLabelText("Prompt")).toHaveDisplayValue("A heron");
});

test("Add as layer does not navigate again after Back", async () => {
  const { services, artworkId } = await renderStudioAssist();
  const { graphics, fileStore } = services;
  const png = await graphics.encodePng(renderImage(graphics, { width: 8, height: 8 }, () => {}));
  let finishRead;
  jest.spyOn(fileStore, "getUri").mockReturnValue("file:///result.png");
  jest
    .spyOn(fileStore, "readFile")
    .mockReturnValueOnce(new Promise((resolve) => (finishRead = resolve)));
  await showJob(artworkId, "downloaded");
  await userEvent.press(screen.getByRole("button", { name: "Add as layer" }));

  await userEvent.press(screen.getByRole("button", { name: "Back" }));
  const navigationSpies = [jest.spyOn(router, "back"), jest.spyOn(router, "replace")];
  finishRead(png);
  await waitFor(() => expect(useAssistStore.getState().jobs).toEqual([]));

  expect(navigationSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test("a result that cannot be downloaded offers a retry", async () => {
  const { artworkId } = await renderStudioAssist();

  await showJob(artworkId, "done");

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("Report asks for a reason", async () => {
  const { services, artworkId } = await renderStudioAssist();
  jest.spyOn(services.fileStore, "getUri").mockReturnValue("file:///result.png");
  await showJob(artworkId, "downloaded");

  await userEvent.press(screen.getByRole("button", { name: "Report" }));

  expect(await screen.findByRole("radio", { name: "Offensive" })).toBeOnTheScreen();
});

test("the device uploads a PNG from a file", async () => {
  const form = { append: jest.fn() };

  await createDeviceBackendConnection("").appendPng(form, "image", Uint8Array.of(1, 2));

  const [, part] = form.append.mock.calls[0];
  expect(part).toMatchObject({ name: "image.png", type: "image/png" });
  expect([...new File(part.uri).bytesSync()]).toEqual([1, 2]);
});
