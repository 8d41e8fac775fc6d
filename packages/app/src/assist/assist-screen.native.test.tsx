import { createArtwork } from "@filbert/engine/gallery/gallery";
import { screen, userEvent } from "@testing-library/react-native";
import { File } from "expo-file-system";

import { createDeviceBackendConnection } from "../services/device/backend-connection";
import { createTestServices, renderApp } from "../testing/render-app";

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
  await renderApp({ services, url: `/artwork/${id}/assist` });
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

test("the device uploads a PNG from a file", async () => {
  const form = { append: jest.fn() };

  await createDeviceBackendConnection("").appendPng(form, "image", Uint8Array.of(1, 2));

  const [, part] = form.append.mock.calls[0];
  expect(part).toMatchObject({ name: "image.png", type: "image/png" });
  expect([...new File(part.uri).bytesSync()]).toEqual([1, 2]);
});
