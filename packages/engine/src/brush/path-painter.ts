import { CHECKPOINT_COUNT, type StrokeBuffer } from "./buffer/stroke-buffer";
import type { Dab } from "./dabs/dab";
import { type DabMethod, getDabMethod } from "./dabs/dab-method";
import { DabPipeline } from "./dabs/dab-pipeline";
import { DabPlacer, type PlacementState } from "./dabs/dab-placer";
import { getTaperLength, NO_TAPER } from "./dabs/taper";
import type { PathPoint } from "./path/path-point";
import type { StrokeOptions } from "./stroke-options";
import type { StrokeTarget } from "./stroke-target";

/** Dabs are drawn in runs of at most this length in pixels, so that each run's bounds stay tight. */
const MAX_RUN_LENGTH = 96;
/** A dot gets the dabs of this much travel, in diameters, so that it is as dense as a line. */
const DOT_TRAVEL = 0.6;

/** A placement state and the points that were painted after it. */
interface PathCheckpoint {
  readonly state: PlacementState;
  readonly points: PathPoint[];
}

/** Paints one mark into its own buffer: a freehand line, a polyline or a dot. */
export class PathPainter {
  readonly buffer: StrokeBuffer;
  private readonly method: DabMethod;
  private readonly pipeline: DabPipeline;
  private readonly placer: DabPlacer;
  private readonly taperLength: number;
  /** Oldest first, and at least `taperLength` apart. */
  private readonly checkpoints: PathCheckpoint[] = [];

  constructor(
    target: StrokeTarget,
    private readonly options: StrokeOptions,
  ) {
    this.method = getDabMethod(options);
    this.pipeline = new DabPipeline(target, options, this.method);
    this.buffer = this.pipeline.stages.buffer;
    this.taperLength = getTaperLength(options);
    const taper = { ...NO_TAPER, startLength: this.taperLength };
    this.placer = new DabPlacer(options, this.method, taper);
  }

  extendLine(points: readonly PathPoint[]): void {
    if (this.taperLength > 0) this.recordPoints(points);
    this.paintPoints(points);
  }

  /** The end of a line is known only now, so its last part is restored and painted again, tapered. */
  finishLine(lastPoints: readonly PathPoint[]): void {
    this.extendLine(lastPoints);
    const [checkpoint] = this.checkpoints;
    if (checkpoint !== undefined) {
      const pathLength = this.placer.state.distance;
      const endLength = Math.min(this.taperLength, pathLength / 2);
      this.buffer.restoreOldestCheckpoint();
      this.placer.state = checkpoint.state;
      this.placer.taper = { startLength: this.taperLength, endLength, pathLength };
      this.paintPoints(this.checkpoints.flatMap(({ points }) => points));
    }
    this.paintVertex();
  }

  paintPolyline(vertices: readonly PathPoint[]): void {
    this.placer.taper = NO_TAPER;
    for (const vertex of vertices) {
      this.paintPoints([vertex]);
      this.paintVertex();
    }
  }

  paintDot(point: PathPoint): void {
    const { brush } = this.options;
    this.placer.taper = NO_TAPER;
    const dabCount =
      this.method === "sweep" ? 1 : Math.max(1, Math.round(DOT_TRAVEL / brush.spacing));
    const dab = this.placer.createCenteredDab(point);
    // A dot has no direction to follow, so a tip that rotates turns in place and leaves a round mark.
    const angleStep = brush.rotation === "fixed" ? 0 : Math.PI / dabCount;
    const dabs = Array.from({ length: dabCount }, (_, index) => ({
      ...dab,
      index,
      angle: dab.angle + index * angleStep,
    }));
    this.pipeline.drawDabs(dabs, null);
  }

  dispose(): void {
    this.pipeline.dispose();
  }

  private recordPoints(points: readonly PathPoint[]): void {
    const { state } = this.placer;
    const latest = this.checkpoints.at(-1);
    if (latest !== undefined && state.distance - latest.state.distance < this.taperLength) {
      latest.points.push(...points);
      return;
    }
    this.buffer.addCheckpoint();
    this.checkpoints.push({ state, points: [...points] });
    if (this.checkpoints.length > CHECKPOINT_COUNT) this.checkpoints.shift();
  }

  private paintPoints(points: readonly PathPoint[]): void {
    let previousDab = this.placer.state.lastDab;
    let run: Dab[] = [];
    for (const point of points) {
      for (const dab of this.placer.advanceTo(point)) {
        run.push(dab);
        const { x, y } = run[0] ?? dab;
        if (Math.abs(dab.x - x) + Math.abs(dab.y - y) < MAX_RUN_LENGTH) continue;
        this.pipeline.drawDabs(run, previousDab);
        previousDab = dab;
        run = [];
      }
    }
    this.pipeline.drawDabs(run, previousDab);
  }

  /** Takes a sweep exactly to the current point. A stamp there would break the spacing. */
  private paintVertex(): void {
    if (this.method !== "sweep") return;
    const previousDab = this.placer.state.lastDab;
    this.pipeline.drawDabs(this.placer.placeVertexDab(), previousDab);
  }
}
