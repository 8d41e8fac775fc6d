import type { Point } from "@filbert/engine/geometry/point";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import type { SkPicture } from "@shopify/react-native-skia";
import { makeMutable, type SharedValue } from "react-native-reanimated";
import { createStore, type StoreApi } from "zustand";

import { selectColor } from "../../color/color-store";
import { createFrameTask } from "../frame-task";
import { createSharedPicture } from "../surface/shared-picture";
import { recordMagnifier } from "./magnifier";
import type { ColorSample } from "./sample-color";

/** A position in the sampled pixels. */
interface SamplerPointer extends Point {
  readonly screenPoint: Point;
}

export interface EyedropperSampler {
  /** The magnifier, which is empty while no pointer is down. */
  readonly picture: SharedValue<SkPicture>;
  readonly screenPoint: SharedValue<Point>;
  readonly colorStore: StoreApi<string | null>;
  readonly samplePointer: (pointer: SamplerPointer) => void;
  /** Makes the last sample the current color, and clears it. */
  readonly selectSample: () => void;
  readonly clearSample: () => void;
}

/** Calls `samplePoint` at most once a frame. */
export function createEyedropperSampler(
  graphics: Graphics,
  samplePoint: (point: Point) => ColorSample,
): EyedropperSampler {
  const { picture, replacePicture } = createSharedPicture();
  const screenPoint = makeMutable<Point>({ x: 0, y: 0 });
  const colorStore = createStore<string | null>(() => null);
  let pointer: SamplerPointer | null = null;

  const sampleTask = createFrameTask(() => {
    if (pointer === null) return;
    const { color, region } = samplePoint(pointer);
    colorStore.setState(color);
    screenPoint.set(pointer.screenPoint);
    replacePicture(recordMagnifier(graphics, region, color));
    region.dispose();
  });

  function samplePointer(nextPointer: SamplerPointer): void {
    pointer = nextPointer;
    sampleTask.schedule();
  }

  function clearSample(): void {
    sampleTask.cancel();
    colorStore.setState(null);
    replacePicture(null);
  }

  function selectSample(): void {
    sampleTask.flush();
    const color = colorStore.getState();
    if (color !== null) selectColor(color);
    clearSample();
  }

  return { picture, screenPoint, colorStore, samplePointer, selectSample, clearSample };
}
