import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { createStylusSamples, openMemoryEditor, paintStroke } from "@filbert/dev/samples/strokes";
import { BRUSH_PRESETS } from "@filbert/engine/brush/brush-catalog";
import type { BrushCategory, BrushPreset } from "@filbert/engine/brush/brush-preset";
import { createSampleStroke } from "@filbert/engine/brush/sample-stroke";
import { renderCompositeRegion } from "@filbert/engine/compositor/render-composite";
import type { Graphics } from "@filbert/engine/graphics/graphics";
import { renderImage } from "@filbert/engine/graphics/images";
import type { PointerSample } from "@filbert/engine/input/input-event";
import { getCanvasRect } from "@filbert/engine/tiles/tile-grid";
import type { SkFont, SkImage } from "@shopify/react-native-skia/lib/module/skia/types";
import sharp from "sharp";

const FONT_MODULE = "@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf";
const CELL_SIZE = { width: 1040, height: 300 };
/** A sheet of more than two columns is scaled down. */
const MAX_OUTPUT_WIDTH = 2 * CELL_SIZE.width;

/** The colors of the first stroke and of the strokes over it. */
const CATEGORY_COLORS: Record<BrushCategory, readonly [string, string]> = {
  sketching: ["#222227", "#b3382c"],
  inking: ["#14141c", "#1c2f8f"],
  painting: ["#1f6fb5", "#e8862a"],
  airbrush: ["#6a3fb5", "#e0457b"],
  texture: ["#1d1b1a", "#b5482a"],
  calligraphy: ["#14141c", "#9c1f24"],
  markers: ["#0f9bb0", "#f0437a"],
  effects: ["#2f7bff", "#ff8a1f"],
};

const SAMPLE_CURVE = createSampleStroke({ x: 60, y: 105, width: 560, height: 120 });

/** Three loops that cross the curve and themselves, with falling pressure. */
const SAMPLE_LOOPS = createStylusSamples(120, (fraction) => ({
  x: 470 + 330 * fraction + 52 * Math.sin(6 * Math.PI * fraction),
  y: 160 + 85 * Math.cos(6 * Math.PI * fraction),
  pressure: 0.85 - 0.65 * fraction,
}));

const SAMPLE_TAP = createStylusSamples(1, () => ({ x: 190, y: 235, pressure: 0.8 }));

/** A short stroke with the stylus on its side. */
const SAMPLE_SHADING = createStylusSamples(20, (fraction) => ({
  x: 950 - 40 * fraction,
  y: 75 + 160 * fraction,
  pressure: 0.7,
  altitudeAngle: Math.PI / 9,
}));

async function renderCell(graphics: Graphics, brush: BrushPreset): Promise<SkImage> {
  const editor = await openMemoryEditor(graphics, CELL_SIZE);
  const [firstColor, secondColor] = CATEGORY_COLORS[brush.category];
  const smallSize = Math.min(brush.defaultSize, 24 + brush.defaultSize / 3);
  const strokes: [PointerSample[], string, number][] = [
    [SAMPLE_CURVE, firstColor, brush.defaultSize],
    [SAMPLE_LOOPS, secondColor, smallSize],
    [SAMPLE_TAP, secondColor, smallSize],
    [SAMPLE_SHADING, firstColor, smallSize],
  ];
  strokes.forEach(([samples, color, size], seed) =>
    paintStroke(editor, samples, { brush, color, size, seed }),
  );
  const { revision } = editor.store.getState();
  const rect = getCanvasRect(CELL_SIZE);
  const image = renderCompositeRegion(editor.tileCache, revision, { background: "white", rect });
  await editor.discard();
  return image;
}

async function loadLabelFont({ skia }: Graphics): Promise<SkFont> {
  const bytes = new Uint8Array(await readFile(require.resolve(FONT_MODULE)));
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes));
  if (typeface === null) throw new Error(`${FONT_MODULE} is not a readable font`);
  return skia.Font(typeface, 24);
}

/** Usage: render-brush-samples [category or brush id ...] [--output <file>] [--columns <count>] */
async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: "string", default: "docs/images/brush-samples.webp" },
      columns: { type: "string", default: "3" },
    },
  });
  const brushes = BRUSH_PRESETS.filter(
    ({ id, category }) =>
      positionals.length === 0 || positionals.includes(id) || positionals.includes(category),
  );
  if (brushes.length === 0)
    throw new Error(`no brush id or category matches ${positionals.join(", ")}`);

  const graphics = await loadGraphics();
  const font = await loadLabelFont(graphics);
  const cells: { label: string; image: SkImage }[] = [];
  for (const brush of brushes)
    cells.push({ label: brush.name, image: await renderCell(graphics, brush) });

  const columnCount = Number(values.columns);
  const rowCount = Math.ceil(cells.length / columnCount);
  const sheetSize = { width: CELL_SIZE.width * columnCount, height: CELL_SIZE.height * rowCount };
  const sheet = renderImage(graphics, sheetSize, (canvas) => {
    canvas.clear(graphics.skia.Color("white"));
    cells.forEach(({ label, image }, index) => {
      const x = (index % columnCount) * CELL_SIZE.width;
      const y = Math.floor(index / columnCount) * CELL_SIZE.height;
      canvas.drawImage(image, x, y);
      canvas.drawText(label, x + 24, y + 36, graphics.skia.Paint(), font);
    });
  });
  await mkdir(path.dirname(values.output), { recursive: true });
  // This file is committed, and brush grain makes a PNG several times larger.
  await sharp(await graphics.encodePng(sheet))
    .removeAlpha()
    .resize({ width: MAX_OUTPUT_WIDTH, withoutEnlargement: true })
    .webp({ quality: 75, smartSubsample: true })
    .toFile(values.output);
  console.log(`Wrote ${cells.length} brushes to ${values.output}`);
}

void main();
