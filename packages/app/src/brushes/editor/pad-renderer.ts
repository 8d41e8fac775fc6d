import { renderStrokeImage, StrokePreview } from "@filbert/engine/brush/stroke-image";
import { drawImage, recordPicture } from "@filbert/engine/graphics/drawing";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import type { InputCommand, PointerSample } from "@filbert/engine/input/input-event";

import { createFrameTask } from "../../canvas/frame-task";
import { createSharedPicture } from "../../canvas/surface/shared-picture";

type PadOptions = ConstructorParameters<typeof StrokePreview>[1];

/**
 * Draws the stroke under way, or else the artist's last stroke, or else the sample stroke. The
 * last stroke is kept as samples, so that it is drawn again with each change of the options.
 */
export function createPadRenderer(graphics: Graphics) {
  const { picture, replacePicture } = createSharedPicture();
  const redrawTask = createFrameTask(redrawPicture);
  let options: PadOptions | null = null;
  let lastSamples: readonly PointerSample[] | undefined;
  let activeStroke: { readonly preview: StrokePreview; readonly samples: PointerSample[] } | null =
    null;

  function redrawPicture(): void {
    if (options === null) return;
    const { width, height, pixelRatio } = options;
    const image =
      activeStroke?.preview.renderImage() ??
      renderStrokeImage(graphics, { ...options, samples: lastSamples });
    replacePicture(
      recordPicture(graphics, { x: 0, y: 0, width, height }, (canvas) => {
        canvas.scale(1 / pixelRatio, 1 / pixelRatio);
        drawImage(graphics, canvas, image);
      }),
    );
    image.dispose();
  }

  function addSample(sample: PointerSample): void {
    activeStroke?.samples.push(sample);
    activeStroke?.preview.addSamples([sample]);
  }

  function releaseActiveStroke(): void {
    activeStroke?.preview.dispose();
    activeStroke = null;
  }

  function setOptions(nextOptions: PadOptions): void {
    options = nextOptions;
    redrawTask.schedule();
  }

  function handleCommand(command: InputCommand): void {
    if (options === null) return;
    switch (command.type) {
      case "beginStroke":
        activeStroke = { preview: new StrokePreview(graphics, options), samples: [] };
        addSample(command.sample);
        break;
      case "extendStroke":
        addSample(command.sample);
        break;
      case "endStroke":
        lastSamples = activeStroke?.samples;
        releaseActiveStroke();
        break;
      case "cancelStroke":
        releaseActiveStroke();
        break;
      default:
        return;
    }
    redrawTask.schedule();
  }

  function releaseResources(): void {
    options = null;
    redrawTask.cancel();
    releaseActiveStroke();
    replacePicture(null);
  }

  return { picture, setOptions, handleCommand, releaseResources };
}
