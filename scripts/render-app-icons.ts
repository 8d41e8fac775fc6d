import { writeFile } from "node:fs/promises";

import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import type { Graphics } from "@filbert/engine/graphics/graphics";

import { themes } from "@filbert/app/src/styles/theme";

const OUTPUT_DIRECTORY = "packages/app/assets";
const ICON_SIZE_PX = 1024;
const BRUSH_ROTATION_DEGREES = 40;

/** An upright filbert brush centered on the origin, back to front. */
const BRUSH_SHAPES = [
  {
    name: "handle",
    color: "#fff6e6",
    path: "M-58 122H58C76 190 70 250 56 320L32 440A33 33 0 0 1-32 440L-56 320C-70 250-76 190-58 122Z",
  },
  {
    name: "ferrule",
    color: "#a9dcc0",
    path: "M-118-84H118C116-10 66 20 60 76H-60C-66 20-116-10-118-84Z",
  },
  { name: "crimp", color: "#a9dcc0", path: "M-60 88H60V110H-60Z" },
  {
    name: "bristles",
    color: "#fff6e6",
    path: "M-120-96C-146-170-154-236-146-300C-134-408-72-472 0-472S134-408 146-300C154-236 146-170 120-96H62L58-186L44-96H9L0-200L-9-96H-44L-62-176L-62-96Z",
  },
  {
    name: "paint",
    color: "#ff8a4c",
    path: "M-150-262C-150-400-80-474 0-474S150-400 150-262C150-232 100-222 96-262C92-300 44-306 40-262C36-214-24-214-28-268C-32-318-80-318-86-280C-92-236-150-226-150-262Z",
  },
];

interface IconVariant {
  readonly fileName: string;
  readonly background: "square" | "circle" | "none";
  readonly brushScale: number;
  /** Draws every shape in this color. */
  readonly brushColor?: string;
}

// Android masks an adaptive icon to the central 61% of its image.
const ICON_VARIANTS: readonly IconVariant[] = [
  { fileName: "icon.png", background: "square", brushScale: 0.94 },
  { fileName: "adaptive-icon.png", background: "none", brushScale: 0.56 },
  { fileName: "monochrome-icon.png", background: "none", brushScale: 0.56, brushColor: "#ffffff" },
  { fileName: "splash-icon.png", background: "circle", brushScale: 0.8 },
];

async function writeIcon(graphics: Graphics, variant: IconVariant): Promise<void> {
  const { skia } = graphics;
  const surface = graphics.createSurface(ICON_SIZE_PX, ICON_SIZE_PX);
  const canvas = surface.getCanvas();
  const center = ICON_SIZE_PX / 2;
  const paint = skia.Paint();

  paint.setColor(skia.Color(themes.light.colors.accentFill));
  if (variant.background === "square") canvas.drawPaint(paint);
  if (variant.background === "circle") canvas.drawCircle(center, center, center, paint);

  canvas.translate(center, center);
  canvas.rotate(BRUSH_ROTATION_DEGREES, 0, 0);
  canvas.scale(variant.brushScale, variant.brushScale);
  for (const shape of BRUSH_SHAPES) {
    const path = skia.Path.MakeFromSVGString(shape.path);
    if (path === null) throw new Error(`the path of shape "${shape.name}" is not valid SVG`);
    paint.setColor(skia.Color(variant.brushColor ?? shape.color));
    canvas.drawPath(path, paint);
  }

  const pngBytes = await graphics.encodePng(surface.makeImageSnapshot());
  await writeFile(`${OUTPUT_DIRECTORY}/${variant.fileName}`, pngBytes);
}

async function main(): Promise<void> {
  const graphics = await loadGraphics();
  for (const variant of ICON_VARIANTS) await writeIcon(graphics, variant);
}

void main();
