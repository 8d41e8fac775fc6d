import { getRegionArea, type Region } from "../fill/region";
import { splitRegion } from "../fill/region-components";
import type { Size } from "../geometry/rect";
import { getSubtaskOptions, processInSlices, type TaskOptions } from "../tasks/task";
import { spreadNearestLabels } from "./distance-transform";
import type { SeedSettings } from "./find-seeds";
import { createLabelMap, fillRegion, getMapValue, OPEN_LEVEL } from "./label-map";
import { type LabelRow, readLabelRows } from "./label-rows";
import { copySegments, findSegments } from "./segments";
import { growLabels } from "./watershed";

/** A connected area between lines. */
interface Component {
  readonly region: Region;
  readonly label: number;
  readonly segmentLabels: number[];
}

interface Labeling {
  /** They hold the labels from 1 to `labelCount`. */
  readonly rows: readonly LabelRow[];
  readonly labelCount: number;
  /** The regions under the minimum area. */
  readonly tinyLabels: ReadonlySet<number>;
}

/**
 * Labels every pixel with its region. Each connected part of `openArea` is one region, or one per
 * segment if it has several. Lines go to the nearest region.
 */
export async function labelRegions(
  size: Size,
  openArea: Region,
  settings: SeedSettings,
  options: TaskOptions,
): Promise<Labeling> {
  const { signal } = options;
  const segments = await findSegments(size, openArea, settings, getSubtaskOptions(options, 0, 0.3));
  const map = createLabelMap(size);

  const components = new Map<number, Component>();
  const tinyLabels = new Set<number>();
  let labelCount = 0;
  function labelComponent(region: Region): Promise<void> {
    const label = ++labelCount;
    if (getRegionArea(region) < settings.minimumArea) tinyLabels.add(label);
    else components.set(label, { region, label, segmentLabels: [] });
    return fillRegion(map, region, label, options);
  }
  const componentOptions = getSubtaskOptions(options, 0.4, 0.5);
  await processInSlices(await splitRegion(openArea, options), labelComponent, componentOptions);
  for (const [index, point] of segments.points.entries()) {
    components.get(getMapValue(map, point))?.segmentLabels.push(index + 1);
  }

  const regionLabels = new Map<number, number>();
  async function divideComponent({ region, label, segmentLabels }: Component): Promise<void> {
    if (segmentLabels.length < 2) return;
    for (const [index, segmentLabel] of segmentLabels.entries()) {
      regionLabels.set(segmentLabel, index === 0 ? label : ++labelCount);
    }
    await fillRegion(map, region, -OPEN_LEVEL, options);
  }
  await processInSlices([...components.values()], divideComponent, { signal });
  await copySegments(map, segments, regionLabels, options);

  await growLabels(map, getSubtaskOptions(options, 0.5, 0.7));
  await spreadNearestLabels(map, openArea, getSubtaskOptions(options, 0.7, 0.85));
  const rows = await readLabelRows(map, getSubtaskOptions(options, 0.85, 1));
  return { rows, labelCount, tinyLabels };
}
