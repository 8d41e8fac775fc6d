import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import type { Selection } from "@filbert/engine/selection/selection";
import type { ViewTransform } from "@filbert/engine/view/view-transform";
import { DashPathEffect, Group, Path } from "@shopify/react-native-skia";
import { useEffect, useMemo } from "react";
import {
  type SharedValue,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
} from "react-native-reanimated";
import { create, useStore } from "zustand";

const LINE_WIDTH_PT = 1.25;
const DASH_LENGTH_PT = 5;
/** The dashes advance in steps, because each step redraws the whole canvas. */
const DASH_STEP_INTERVAL_MS = 125;
const DASH_STEP_PT = 2;

/** The transform tool hides the outline while the selected pixels are away from it. */
export const useOutlineStore = create(() => ({ isHidden: false }));

/** Returns SVG path data, so that the renderer owns the Skia path and frees it with the element. */
function formatOutlinePath(outline: Selection["outline"]): string {
  return outline.map((polygon) => `M${polygon.map(({ x, y }) => `${x} ${y}`).join("L")}Z`).join("");
}

interface AnimatedOutlineProps {
  readonly outline: Selection["outline"];
  readonly view: SharedValue<ViewTransform>;
}

function AnimatedOutline({ outline, view }: AnimatedOutlineProps) {
  const path = useMemo(() => formatOutlinePath(outline), [outline]);
  const isMotionReduced = useReducedMotion();
  const phasePt = useSharedValue(0);
  const strokeWidth = useDerivedValue(() => LINE_WIDTH_PT / view.get().scale);
  const phase = useDerivedValue(() => phasePt.get() / view.get().scale);
  const intervals = useDerivedValue(() => {
    const dashLength = DASH_LENGTH_PT / view.get().scale;
    return [dashLength, dashLength];
  });

  useEffect(() => {
    if (isMotionReduced) return undefined;
    let nextPhasePt = 0;
    const timer = setInterval(() => {
      nextPhasePt = (nextPhasePt + DASH_STEP_PT) % (2 * DASH_LENGTH_PT);
      phasePt.set(nextPhasePt);
    }, DASH_STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isMotionReduced, phasePt]);

  return (
    <Group style="stroke" strokeWidth={strokeWidth}>
      <Path path={path} color="white" />
      <Path path={path} color="black">
        <DashPathEffect intervals={intervals} phase={phase} />
      </Path>
    </Group>
  );
}

interface SelectionOutlineProps {
  readonly editor: ArtworkEditor;
  readonly view: SharedValue<ViewTransform>;
}

/** Skia elements in canvas coordinates. Black and white dashes show on any color. */
export function SelectionOutline({ editor, view }: SelectionOutlineProps) {
  const outline = useStore(editor.store, (state) => state.selection?.outline);
  const isHidden = useOutlineStore((state) => state.isHidden);
  return outline && !isHidden ? <AnimatedOutline outline={outline} view={view} /> : null;
}
