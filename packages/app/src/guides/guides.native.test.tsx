import { openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../components/ui/testing/press-button";
import { createTestServices, renderApp } from "../testing/render-app";

let editor;

function expectGuide(expectedSettings) {
  return waitFor(() =>
    expect(editor.store.getState().revision.guide).toMatchObject(expectedSettings),
  );
}

beforeEach(async () => {
  const services = createTestServices();
  const { id } = await createTestArtwork(services, { width: 64, height: 64 });
  await renderApp({ url: `/artwork/${id}`, services });
  editor = await openArtworkEditor(services, id);
  await pressButton("More");
  await pressButton("Guides");
  await screen.findByRole("radio", { name: "Grid", checked: true });
});

test("a free artist can choose a perspective guide", async () => {
  await fireEvent.press(screen.getByRole("radio", { name: "2-point" }));

  await expectGuide({ kind: "twoPoint", isVisible: true });
});

test("a screen reader can change the spacing", async () => {
  await fireEvent(screen.getByRole("adjustable", { name: "Spacing" }), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  await expectGuide({ spacing: 5 });
});

test("undoing the step that turned the guide on closes its options", async () => {
  await pressButton("Undo");

  await waitFor(() => expect(screen.queryByRole("radio", { name: "Grid" })).not.toBeOnTheScreen());
});

test("the chip turns snapping on after the options are closed", async () => {
  await pressButton("Done");

  await pressButton("Turn on snapping");

  expect(editor.store.getState().artwork.isGuideSnapEnabled).toBe(true);
});
