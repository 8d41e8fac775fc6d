import { getDistance, type Point } from "../geometry/point";
import {
  closePolyline,
  getCyclicPoint,
  getPolylineLength,
  getSegmentDistance,
  getSegments,
  resamplePolyline,
} from "../geometry/polyline";
import { getPointBounds } from "../geometry/rect";
import { simplifyPolyline } from "../geometry/simplify-polyline";
import { fitEllipse, getEquivalentRectangle } from "./fit-ellipse";
import { fitPolygon, hasDistinctCorners, selectCorners } from "./fit-polygon";
import { extractLoop } from "./loop";
import { regularizeShape } from "./regularize-shape";
import { sampleEllipse, type Shape } from "./shape";

const SAMPLE_COUNT = 96;
const ELLIPSE_SAMPLE_COUNT = 48;
const MAX_VERTEX_COUNT = 10;

// These four are fractions of the diagonal of the stroke's bounding box.
const MAX_ERROR = 0.08;
const MAX_MEAN_LINE_ERROR = 0.04;
const TREMOR_AMPLITUDE = 0.005;
const NOISE_FLOOR = 0.008;

/** The share of a closed stroke that may exceed MAX_ERROR: hooks and overshoot at its ends. */
const MAX_OUTLIER_FRACTION = 0.1;
/** A stroke that is longer than this multiple of its chord is not a line. */
const MAX_LINE_LENGTH_RATIO = 1.12;
/** The largest mean error of a polygon, as a fraction of its mean side: curves are not sides. */
const MAX_SIDE_BEND = 0.025;
/** An ellipse or a thin rectangle is penalized like a polygon with this many vertices. */
const MOMENT_FIT_COMPLEXITY = 3.2;
/** Below this ratio of width to length, a rectangle's short sides have too few samples to fit. */
const THIN_AXIS_RATIO = 0.15;

interface Candidate {
  readonly shape: Shape;
  readonly outline: readonly Point[];
  readonly cost: number;
}

/** Returns the distance from each of `points` to `outline`, as a fraction of `diagonal`. */
function measureErrors(
  points: readonly Point[],
  outline: readonly Point[],
  diagonal: number,
): number[] {
  const segments = getSegments(outline);
  return points.map((point) => {
    const distances = segments.map((segment) => getSegmentDistance(point, segment));
    return Math.min(...distances) / diagonal;
  });
}

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** More vertices always fit better, so the error is weighted by their number. */
function getCost(meanError: number, vertexCount: number): number {
  return (meanError + NOISE_FLOOR) * vertexCount;
}

function fitOpenStroke(samples: readonly Point[], diagonal: number): Shape | null {
  const vertices = [getCyclicPoint(samples, 0), getCyclicPoint(samples, -1)] as const;
  const errors = measureErrors(samples, vertices, diagonal);
  const isWithinError = Math.max(...errors) < MAX_ERROR && getMean(errors) < MAX_MEAN_LINE_ERROR;
  const isWithinLength =
    getPolylineLength(samples) < MAX_LINE_LENGTH_RATIO * getDistance(...vertices);
  return isWithinError && isWithinLength ? { kind: "line", vertices } : null;
}

/** Returns the shapes that have the centroid and second moments of `loop`. */
function listMomentCandidates(loop: readonly Point[], diagonal: number): Candidate[] {
  function createCandidate(shape: Shape, vertices: readonly Point[]): Candidate {
    const outline = closePolyline(vertices);
    const meanError = getMean(measureErrors(loop, outline, diagonal));
    return { shape, outline, cost: getCost(meanError, MOMENT_FIT_COMPLEXITY) };
  }

  const ellipse = fitEllipse(loop);
  if (ellipse === null) return [];
  const candidates = [createCandidate(ellipse, sampleEllipse(ellipse, ELLIPSE_SAMPLE_COUNT))];
  if (ellipse.minorRadius < THIN_AXIS_RATIO * ellipse.majorRadius) {
    const vertices = getEquivalentRectangle(ellipse);
    candidates.push(createCandidate({ kind: "polygon", vertices }, vertices));
  }
  return candidates;
}

function listPolygonCandidates(loop: readonly Point[], diagonal: number): Candidate[] {
  const candidates: Candidate[] = [];
  let corners = loop;
  for (let vertexCount = MAX_VERTEX_COUNT; vertexCount >= 3; vertexCount--) {
    corners = selectCorners(corners, vertexCount);
    const vertices = fitPolygon(loop, corners);
    if (!hasDistinctCorners(vertices)) continue;
    const outline = closePolyline(vertices);
    const meanError = getMean(measureErrors(loop, outline, diagonal));
    const meanSideLength = getPolylineLength(outline) / vertexCount / diagonal;
    if (meanError > MAX_SIDE_BEND * meanSideLength) continue;
    candidates.push({
      shape: { kind: "polygon", vertices },
      outline,
      cost: getCost(meanError, vertexCount),
    });
  }
  return candidates;
}

/** Returns the line, ellipse or polygon that best fits a stroke, or null if it stays freehand. */
export function fitShape(points: readonly Point[]): Shape | null {
  if (getPolylineLength(points) === 0) return null;
  const { width, height } = getPointBounds(points);
  const diagonal = Math.hypot(width, height);
  const samples = resamplePolyline(
    simplifyPolyline(points, TREMOR_AMPLITUDE * diagonal),
    SAMPLE_COUNT,
  );

  const loop = extractLoop(samples);
  if (loop === null) return fitOpenStroke(samples, diagonal);
  const candidates = [
    ...listMomentCandidates(loop, diagonal),
    ...listPolygonCandidates(loop, diagonal),
  ];
  const [best] = candidates.sort((first, second) => first.cost - second.cost);
  if (best === undefined) return null;
  const { shape, outline } = best;
  const outliers = measureErrors(samples, outline, diagonal).filter((error) => error >= MAX_ERROR);
  return outliers.length <= MAX_OUTLIER_FRACTION * SAMPLE_COUNT ? regularizeShape(shape) : null;
}
