import { lockArtwork } from "@filbert/engine/editor/open-editors";
import { IDENTITY_VIEW } from "@filbert/engine/view/view-transform";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { pressButton } from "../../components/ui/testing/press-button";
import { closeSheet } from "../canvas-store";
import { ToolController } from "../tool-controller";

const VIEWPORT = { x: 0, y: 0, width: 390, height: 844 };
const SAMPLE_INTERVAL_MS = 8;
const STYLUS_POSE = { kind: "stylus", pressure: 1, altitudeAngle: Math.PI / 2, azimuthAngle: 0 };

function findEditor({ fileStore }, artworkId) {
  return lockArtwork(fileStore, artworkId, async ({ editor }) => editor);
}

/** The screen keeps its controller in a context, so this observes which one opens a sheet. */
async function findController() {
  const openSheet = jest.spyOn(ToolController.prototype, "openSheet");
  await pressButton("Layers");
  const [controller] = openSheet.mock.contexts;
  openSheet.mockRestore();
  return controller;
}

/** Operates the canvas of a rendered app through its tool controller, in canvas coordinates. */
export class CanvasDriver {
  /** Starts in a Gallery that has only this artwork. */
  static async openArtwork(services, artworkId) {
    await pressButton(/^Open /);
    const viewport = await screen.findByTestId("canvas-viewport");
    await fireEvent(viewport, "layout", { nativeEvent: { layout: VIEWPORT } });
    const driver = new CanvasDriver(await findEditor(services, artworkId), await findController());
    await driver.runAction(closeSheet);
    return driver;
  }

  constructor(editor, controller) {
    this.editor = editor;
    this.controller = controller;
  }

  /** Runs `action`, and waits until the screen has drawn its result. */
  async runAction(action) {
    await act(async () => {
      await action();
      do {
        await new Promise((resolve) => requestAnimationFrame(resolve));
      } while (!this.editor.screen.isCurrent);
    });
  }

  commitTool() {
    return this.runAction(() => new Promise((resolve) => this.controller.runAfterCommit(resolve)));
  }

  async selectTool(toolId) {
    if (toolId === this.controller.store.getState().toolId) return;
    await this.runAction(() => this.controller.selectTool(toolId));
    await this.commitTool();
  }

  /** Draws one frame with the stylus down and one after it lifts. */
  async dragStylus(points, lastCommand = "endStroke") {
    await this.runAction(() => {
      for (const [index, point] of points.entries()) {
        const type = index === 0 ? "beginStroke" : "extendStroke";
        const sample = { ...STYLUS_POSE, ...point, timeMs: index * SAMPLE_INTERVAL_MS };
        this.controller.handleStrokeCommand({ type, sample }, IDENTITY_VIEW);
      }
    });
    await this.runAction(() =>
      this.controller.handleStrokeCommand({ type: lastCommand }, IDENTITY_VIEW),
    );
  }

  async closeArtwork() {
    const { host, store } = this.editor;
    await act(async () => router.back());
    await waitFor(async () =>
      expect(await findEditor(host, store.getState().artwork.id)).toBeNull(),
    );
  }
}
