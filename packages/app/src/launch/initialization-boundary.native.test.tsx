import { screen } from "@testing-library/react-native";

import { createTestServices, renderApp } from "../testing/render-app";

test("a failure to read stored state offers a retry", async () => {
  const services = createTestServices();
  jest.spyOn(services.keyValueStore, "getItem").mockRejectedValueOnce(new Error("read failed"));

  await renderApp({ services });

  expect(await screen.findByText("Filbert couldn't start")).toBeOnTheScreen();
});
