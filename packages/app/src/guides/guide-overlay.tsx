import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import type { Size } from "@filbert/engine/geometry/rect";
import { isPerspectiveGuide } from "@filbert/engine/guides/guide";
import { listGuideHandles } from "@filbert/engine/guides/guide-handles";
import {
  getCanvasSegment,
  getHorizonLine,
  listGuideLines,
} from "@filbert/engine/guides/guide-lines";
import type { ViewTransform } from "@filbert/engine/view/view-transform";
import { Group, rect } from "@shopify/react-native-skia";
import type { SharedValue } from "react-native-reanimated";

import { OverlayHandle, OverlayLines } from "../canvas/surface/overlay-marks";
import { useDisplayedGuide } from "./guide-state";

/** Fainter than the horizon and the symmetry axes. */
const LINE_OPACITY = 0.42;
const MAX_LINE_WIDTH_PER_SPACING = 1 / 16;

interface OverlayProps {
  readonly editor: ArtworkEditor;
  readonly view: SharedValue<ViewTransform>;
}

/** Draws over the composite on the screen, so no thumbnail, export or color sample includes it. */
export function GuideLines({
  editor,
  view,
  canvasSize,
}: OverlayProps & { readonly canvasSize: Size }) {
  const guide = useDisplayedGuide(editor);
  if (guide === null) return null;

  const isPerspective = isPerspectiveGuide(guide);
  return (
    <Group clip={rect(0, 0, canvasSize.width, canvasSize.height)}>
      <OverlayLines
        segments={listGuideLines(guide, canvasSize).map((line) =>
          getCanvasSegment(line, canvasSize),
        )}
        view={view}
        opacity={LINE_OPACITY}
        maxWidth={isPerspective ? undefined : guide.spacing * MAX_LINE_WIDTH_PER_SPACING}
      />
      {isPerspective && (
        <OverlayLines
          segments={[getCanvasSegment(getHorizonLine(guide), canvasSize)]}
          view={view}
        />
      )}
    </Group>
  );
}

export function GuideHandles({ editor, view }: OverlayProps) {
  const guide = useDisplayedGuide(editor);
  if (guide === null) return null;
  return (
    <>
      {/* This line is not clipped, so it leads to vanishing points outside the canvas. */}
      {guide.kind === "twoPoint" && <OverlayLines segments={[guide.horizon]} view={view} />}
      {listGuideHandles(guide).map(({ id, position }) => (
        <OverlayHandle
          key={id}
          position={position}
          view={view}
          isSecondary={id === "horizonCenter"}
        />
      ))}
    </>
  );
}
