import type { BrushId } from "@filbert/engine/brush/brush-catalog";
import type { BrushPreset } from "@filbert/engine/brush/brush-preset";
import { getBrushTuning } from "@filbert/engine/brush/brush-tuning";
import { preloadGrain } from "@filbert/engine/brush/preload-brush";
import { renderStrokeImage } from "@filbert/engine/brush/stroke-image";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import { encodeDataUri } from "@filbert/engine/graphics/png";
import { throwIfCanceled, yieldToEventLoop } from "@filbert/engine/tasks/task";
import { TaskQueue } from "@filbert/engine/tasks/task-queue";
import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useState } from "react";
import { PixelRatio, View } from "react-native";

import { useServices } from "../../services/services-context";
import { getPreviewColor } from "../preview-color";

const SAMPLE_HEIGHT_PT = 48;

// One stroke is rendered per turn of the event loop, so that a new tab does not block touches.
const renderQueue = new TaskQueue();

function renderSampleUri(
  graphics: Graphics,
  brush: BrushPreset<BrushId>,
  width: number,
): Promise<string> {
  const image = renderStrokeImage(graphics, {
    brush,
    color: getPreviewColor(brush),
    width,
    height: SAMPLE_HEIGHT_PT,
    pixelRatio: PixelRatio.get(),
  });
  return encodeDataUri(graphics, image);
}

/** A stroke of `brush`, drawn by the same renderer as on the canvas. */
export function StrokeSample({ brush }: { readonly brush: BrushPreset<BrushId> }) {
  const { graphics } = useServices();
  const [width, setWidth] = useState(0);
  const { data: uri } = useQuery({
    queryKey: ["stroke-sample", brush.id, getBrushTuning(brush), width],
    queryFn: ({ signal }) =>
      renderQueue.runTask(async () => {
        await yieldToEventLoop();
        throwIfCanceled({ signal });
        // A new grain takes as long as the stroke, so it gets a turn of its own.
        preloadGrain(graphics, brush);
        await yieldToEventLoop();
        return renderSampleUri(graphics, brush, width);
      }),
    enabled: width > 0,
    staleTime: "static",
    gcTime: Infinity,
  });
  return (
    <View onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}>
      <Image
        testID="stroke-sample"
        source={uri}
        cachePolicy="none"
        style={{ width, height: SAMPLE_HEIGHT_PT }}
      />
    </View>
  );
}
