import { recordPicture } from "@filbert/engine/graphics/drawing";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import { TaskQueue } from "@filbert/engine/tasks/task-queue";
import { getCanvasRect } from "@filbert/engine/tiles/tile-grid";
import { drawLetterboxedImage } from "@filbert/engine/timelapse/letterbox";
import type { Timelapse } from "@filbert/engine/timelapse/timelapse";
import { Canvas, Group, Picture, type SkPicture } from "@shopify/react-native-skia";
import { useEffect, useEffectEvent, useState } from "react";

import { createSharedPicture } from "../canvas/surface/shared-picture";
import { useServices } from "../services/services-context";

interface TimelapsePictureProps {
  readonly timelapse: Timelapse;
  readonly pictureIndex: number;
  readonly scale: number;
  /** Called after each picture is loaded. */
  readonly onLoad: () => void;
}

async function loadSkiaPicture(
  graphics: Graphics,
  timelapse: Timelapse,
  pictureIndex: number,
): Promise<SkPicture> {
  const image = await timelapse.loadPicture(pictureIndex);
  const picture = recordPicture(graphics, getCanvasRect(timelapse.size), (canvas) =>
    drawLetterboxedImage(graphics, canvas, image, timelapse.size),
  );
  image.dispose();
  return picture;
}

/** Loads one picture at a time, and skips those that playback has passed by then. */
export function TimelapsePicture({
  timelapse,
  pictureIndex,
  scale,
  onLoad,
}: TimelapsePictureProps) {
  const { graphics } = useServices();
  const [{ picture, replacePicture }] = useState(createSharedPicture);
  const [queue] = useState(() => new TaskQueue());
  const reportLoad = useEffectEvent(onLoad);

  useEffect(() => {
    let isSuperseded = false;
    void queue.runTask(async () => {
      if (isSuperseded) return;
      replacePicture(await loadSkiaPicture(graphics, timelapse, pictureIndex));
      reportLoad();
    });
    return () => {
      isSuperseded = true;
    };
  }, [queue, replacePicture, graphics, timelapse, pictureIndex]);

  useEffect(
    () => () => void queue.runTask(async () => replacePicture(null)),
    [queue, replacePicture],
  );

  return (
    <Canvas colorSpace="srgb" style={{ flex: 1 }}>
      <Group transform={[{ scale }]}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
}
