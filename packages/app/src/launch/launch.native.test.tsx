import { screen } from "@testing-library/react-native";

import { pressButton } from "../components/ui/testing/press-button";
import { createTestServices, renderApp } from "../testing/render-app";

test("a launch that could not read stored state succeeds on retry", async () => {
  const services = createTestServices();
  jest.spyOn(services.keyValueStore, "getItem").mockRejectedValueOnce(new Error("read failed"));
  await renderApp({ services });

  await pressButton("Try again");

  expect(await screen.findByText("No artworks yet")).toBeOnTheScreen();
});

test("a temporary file that cannot be deleted does not stop the launch", async () => {
  const services = createTestServices();
  jest.spyOn(services.temporaryFiles, "deleteStaleFiles").mockImplementation(() => {
    throw new Error("delete failed");
  });

  await renderApp({ services });

  expect(await screen.findByText("No artworks yet")).toBeOnTheScreen();
});

test("an unknown link opens the Gallery", async () => {
  await renderApp({ url: "/unknown" });

  expect(await screen.findByText("No artworks yet")).toBeOnTheScreen();
});
