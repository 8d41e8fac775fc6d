import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import type { Point } from "@filbert/engine/geometry/point";
import type { Rect as CropRect } from "@filbert/engine/geometry/rect";
import { getCanvasRect } from "@filbert/engine/tiles/tile-grid";
import { CORNER_ANCHORS } from "@filbert/engine/transform/placement";
import type { ViewTransform } from "@filbert/engine/view/view-transform";
import { Group, Rect } from "@shopify/react-native-skia";
import { type SharedValue, useDerivedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { CheckerboardShader } from "../canvas/surface/checkerboard-shader";
import { launchTheme } from "../styles/launch-theme";
import { OverlayPoints } from "../tools/controls/overlay-points";

const OUTLINE_ANCHORS = [...CORNER_ANCHORS, { x: -1, y: -1 }];
const HANDLE_ANCHORS = [-1, 0, 1]
  .flatMap((x) => [-1, 0, 1].map((y) => ({ x, y })))
  .filter(({ x, y }) => x !== 0 || y !== 0);

interface CropOverlayProps {
  readonly editor: ArtworkEditor;
  readonly rect: SharedValue<CropRect>;
  readonly view: SharedValue<ViewTransform>;
}

function getAnchorPoints(rect: CropRect, anchors: readonly Point[]): Point[] {
  "worklet";
  return anchors.map(({ x, y }) => ({
    x: rect.x + (rect.width * (x + 1)) / 2,
    y: rect.y + (rect.height * (y + 1)) / 2,
  }));
}

/** Skia elements in canvas coordinates: the added area, the faded cropped area, and the frame. */
export function CropOverlay({ editor, rect, view }: CropOverlayProps) {
  const background = useStore(editor.store, (state) => state.artwork.background);
  const canvasRect = useStore(
    editor.store,
    useShallow((state) => getCanvasRect(state.revision)),
  );
  const outline = useDerivedValue(() => getAnchorPoints(rect.get(), OUTLINE_ANCHORS));
  const handlePoints = useDerivedValue(() => getAnchorPoints(rect.get(), HANDLE_ANCHORS));
  return (
    <>
      <Group clip={canvasRect} invertClip>
        <Rect rect={rect} color="white">
          {background === "transparent" && <CheckerboardShader view={view} />}
        </Rect>
      </Group>
      <Group clip={rect} invertClip>
        <Rect
          rect={canvasRect}
          color={launchTheme.colors.canvasSurround}
          opacity={0.75}
          antiAlias={false}
        />
      </Group>
      <OverlayPoints points={outline} mode="polygon" widthPt={1} view={view} />
      <OverlayPoints points={handlePoints} mode="points" widthPt={10} view={view} />
    </>
  );
}
