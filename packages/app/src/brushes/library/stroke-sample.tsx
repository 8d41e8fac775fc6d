import type { BrushPreset } from "@filbert/engine/brush/brush-preset";
import { getBrushTuning } from "@filbert/engine/brush/brush-tuning";
import { renderStrokeImage } from "@filbert/engine/brush/stroke-image";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import { yieldToEventLoop } from "@filbert/engine/tasks/task";
import { TaskQueue } from "@filbert/engine/tasks/task-queue";
import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { PixelRatio } from "react-native";

import { useServices } from "../../services/services-context";
import { getPreviewColor } from "../preview-color";

const SAMPLE_SIZE_PT = { width: 280, height: 48 };

// One stroke is rendered per turn of the event loop, so that a new tab does not block touches.
const renderQueue = new TaskQueue();

async function renderSampleUri(graphics: Graphics, brush: BrushPreset): Promise<string> {
  await yieldToEventLoop();
  const image = renderStrokeImage(graphics, {
    ...SAMPLE_SIZE_PT,
    brush,
    color: getPreviewColor(brush.category),
    pixelRatio: PixelRatio.get(),
  });
  try {
    return `data:image/png;base64,${image.encodeToBase64()}`;
  } finally {
    image.dispose();
  }
}

/** A stroke of `brush`, drawn by the same renderer as on the canvas. */
export function StrokeSample({ brush }: { readonly brush: BrushPreset }) {
  const { graphics } = useServices();
  const { data: uri } = useQuery({
    queryKey: ["stroke-sample", brush.id, getBrushTuning(brush)],
    queryFn: () => renderQueue.runTask(() => renderSampleUri(graphics, brush)),
    staleTime: "static",
    gcTime: Infinity,
  });
  return (
    <Image
      source={uri}
      cachePolicy="none"
      contentFit="contain"
      contentPosition="left"
      style={{ height: SAMPLE_SIZE_PT.height }}
    />
  );
}
