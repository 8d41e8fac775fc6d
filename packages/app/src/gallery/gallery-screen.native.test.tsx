import { listArtworks } from "@filbert/engine/gallery/gallery";
import { getArtworkPath, MANIFESTS_DIRECTORY } from "@filbert/engine/storage/artwork-paths";
import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { fireEvent, screen } from "@testing-library/react-native";

import { useAssistStore } from "../assist/assist-store";
import { installBackButton } from "../components/ui/testing/back-button";
import { pressButton } from "../components/ui/testing/press-button";
import { createTestServices, renderApp } from "../testing/render-app";

async function renderWithArtwork() {
  const services = createTestServices();
  await createTestArtwork(services, { title: "Harbor" });
  await renderApp({ services });
  await screen.findByRole("button", { name: "Open Harbor" });
  return services;
}

function isHiddenFromTalkBack(element) {
  if (element === null) return false;
  const { importantForAccessibility } = element.props;
  return (
    importantForAccessibility === "no-hide-descendants" || isHiddenFromTalkBack(element.parent)
  );
}

afterEach(() => jest.restoreAllMocks());

test("a damaged artwork is listed beside an intact one", async () => {
  const services = createTestServices();
  await createTestArtwork(services, { title: "Harbor" });
  const { id } = await createTestArtwork(services);
  await services.fileStore.deletePath(getArtworkPath(id, MANIFESTS_DIRECTORY));

  await renderApp({ services });

  expect(await screen.findByText("Damaged artwork")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open Harbor" })).toBeOnTheScreen();
});

test.each([
  { directory: "manifests", title: "Damaged artwork", expectedTitle: "Recovered Untitled" },
  { directory: "bitmaps", title: "Harbor", expectedTitle: "Recovered Harbor" },
])(
  "an artwork without $directory is recovered as a copy",
  async ({ directory, title, expectedTitle }) => {
    const services = createTestServices();
    const { id } = await createTestArtwork(services, { title: "Harbor", width: 64, height: 64 });
    await services.fileStore.deletePath(getArtworkPath(id, directory));
    await renderApp({ services });

    await pressButton(`Open ${title}`);
    await pressButton("Recover a copy");
    await pressButton("Done");

    expect(await screen.findByRole("button", { name: `Open ${expectedTitle}` })).toBeOnTheScreen();
  },
);

test("canceling the confirmation keeps the artwork", async () => {
  const services = await renderWithArtwork();

  await pressButton("Actions for Harbor");
  await pressButton("Delete");
  await pressButton("Cancel");

  expect(await listArtworks(services)).toHaveLength(1);
});

test("deleting an artwork removes its Studio Assist job", async () => {
  const [{ id }] = await listArtworks(await renderWithArtwork());
  await pressButton("Actions for Harbor");
  useAssistStore.setState({ jobs: [{ artworkId: id, idempotencyKey: id, status: "pending" }] });

  await pressButton("Delete");
  await pressButton("Delete");
  await screen.findByText("No artworks yet");

  expect(useAssistStore.getState().jobs).toEqual([]);
});

describe.each([
  { overlay: "sheet", buttonNames: ["Actions for Harbor"] },
  { overlay: "dialog", buttonNames: ["Actions for Harbor", "Delete"] },
])("an open $overlay", ({ buttonNames }) => {
  async function renderOverlay() {
    await renderWithArtwork();
    for (const name of buttonNames) await pressButton(name);
  }

  test("hides the Gallery from TalkBack", async () => {
    await renderOverlay();

    const button = screen.getByLabelText("Settings", { includeHiddenElements: true });

    expect(isHiddenFromTalkBack(button)).toBe(true);
  });

  test("closes on Back", async () => {
    const pressBack = installBackButton();
    await renderOverlay();

    await pressBack();

    expect(screen.getByRole("button", { name: "Open Harbor" })).toBeOnTheScreen();
  });
});

test("a blank title is refused beside the field", async () => {
  await renderWithArtwork();
  await pressButton("Actions for Harbor");
  await pressButton("Rename");

  await fireEvent.changeText(screen.getByLabelText("Title"), "   ");
  await pressButton("Save");

  expect(screen.getByText("Enter at least one character.")).toBeOnTheScreen();
});

test("duplicating on a full disk names the cause and adds nothing", async () => {
  const services = await renderWithArtwork();
  await pressButton("Actions for Harbor");
  services.fileStore.isFull = true;

  await pressButton("Duplicate");

  expect(await screen.findByText(/^Storage is full/)).toBeOnTheScreen();
  expect(await listArtworks(services)).toHaveLength(1);
});

test("an invalid size shows the allowed range and creates nothing", async () => {
  const services = await renderApp({ url: "/new-canvas" });

  await fireEvent.changeText(await screen.findByLabelText("Height (px)"), "63");
  await pressButton("Create");

  expect(screen.getByText("Enter a whole number from 64 to 2048.")).toBeOnTheScreen();
  expect(await listArtworks(services)).toEqual([]);
});

test("a new canvas has the swapped sides and the chosen background", async () => {
  const services = await renderApp({ url: "/new-canvas" });

  await pressButton("Swap width and height");
  await fireEvent.press(screen.getByRole("radio", { name: "Transparent" }));
  await pressButton("Create");
  await screen.findByRole("button", { name: "Undo" });

  const [{ artwork }] = await listArtworks(services);
  expect(artwork).toMatchObject({ width: 1920, height: 1080, background: "transparent" });
});

test("the Sort sheet marks the current order", async () => {
  await renderWithArtwork();

  await pressButton("Sort");

  expect(await screen.findByRole("button", { name: "Last edited" })).toBeSelected();
});
