import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { paintRect } from "@filbert/engine/testing/paint-rect";
import { screen } from "@testing-library/react-native";

import { pressButton } from "../components/ui/testing/press-button";
import { createTestServices, renderApp } from "../testing/render-app";

/** Renders `route` for a Pro artist who has one sketch, whose id replaces "[id]". */
async function renderRoute(route) {
  const services = createTestServices();
  services.billing.activatePlan("monthly");
  const { id } = await createTestArtwork(services, { width: 64, height: 64 });
  const editor = await openArtworkEditor(services, id);
  paintRect(editor, { x: 0, y: 0, width: 64, height: 64 }, "white");
  paintRect(editor, { x: 30, y: 0, width: 4, height: 64 }, "black");
  await renderApp({ services, url: route.replace("[id]", id) });
}

test.each([
  ["/", "Gallery"],
  ["/new-canvas", "New canvas"],
  ["/settings", "Settings"],
  ["/legal/privacy", "Privacy policy"],
  ["/artwork/[id]/export", "Export"],
  ["/artwork/[id]/timelapse", "Time-lapse"],
  ["/artwork/[id]/assist", "Studio Assist"],
])("%s renders the heading %j", async (route, heading) => {
  await renderRoute(route);

  expect(await screen.findByRole("heading", { name: heading })).toBeOnTheScreen();
});

test("/paywall renders for a free artist", async () => {
  await renderApp({ url: "/paywall" });

  expect(await screen.findByRole("heading", { name: "Filbert Pro" })).toBeOnTheScreen();
});

test("Import renders its sources", async () => {
  await renderRoute("/");

  await pressButton("Import");

  expect(await screen.findByRole("button", { name: "Files" })).toBeOnTheScreen();
});

test.each([
  [["Brush"], "heading", "Brushes"],
  [["Brush", "Edit Ink pen"], "adjustable", "Spacing"],
  [["Color"], "heading", "Color"],
  [["Layers"], "heading", "Layers"],
  [["Fill", "More options"], "radio", "This layer"],
  [["Lasso"], "button", "Freehand"],
  [["More", "Transform"], "button", "Cancel"],
  [["More", "Adjust"], "button", "Invert"],
  [["More", "Symmetry"], "button", "Recenter"],
  [["More", "Guides"], "radio", "Grid"],
  [["More", "Crop and rotate"], "switch", "Keep ratio"],
  [["More", "Extract line art"], "button", "Apply"],
  [["More", "Auto-flat"], "button", "Done"],
  [["More", "Reference", "Whole artwork"], "img", "Whole artwork"],
])("on the canvas, pressing %j renders the %s %j", async (buttonNames, role, name) => {
  await renderRoute("/artwork/[id]");

  for (const buttonName of buttonNames) await pressButton(buttonName);

  expect(await screen.findByRole(role, { name })).toBeOnTheScreen();
});
