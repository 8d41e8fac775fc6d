import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { fireEvent, screen } from "@testing-library/react-native";

import { createTestServices, renderApp } from "../../testing/render-app";

/** Renders a route below /artwork/[id] for a new 2000 × 100 artwork. */
export async function renderArtworkScreen(routeName, { isPro = false, title = "Harbor" } = {}) {
  const services = createTestServices();
  if (isPro) services.billing.activatePlan("monthly");
  const { id } = await createTestArtwork(services, { title, width: 2000, height: 100 });
  return renderApp({ url: `/artwork/${id}/${routeName}`, services });
}

export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}
