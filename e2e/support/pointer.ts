import type { CDPSession, Page } from "@playwright/test";

import { runWithStoppedClock } from "./clock";

// Playwright has no stylus or multi-touch API, so these send DevTools input events.
// Every point is in page coordinates.

export interface Point {
  x: number;
  y: number;
}

export interface PointerOptions {
  kind?: "stylus" | "finger" | "mouse";
  pressure?: number;
}

const MOUSE_EVENT_TYPES = {
  down: "mousePressed",
  move: "mouseMoved",
  up: "mouseReleased",
} as const;
const TOUCH_EVENT_TYPES = { down: "touchStart", move: "touchMove", up: "touchEnd" } as const;

const sessions = new WeakMap<Page, Promise<CDPSession>>();

function getSession(page: Page) {
  if (!sessions.has(page)) sessions.set(page, page.context().newCDPSession(page));
  return sessions.get(page)!;
}

/** Sends one event for all of `points`, whose indexes are the touch ids. */
export async function sendTouches(page: Page, phase: "down" | "move" | "up", points: Point[]) {
  const session = await getSession(page);
  await session.send("Input.dispatchTouchEvent", {
    type: TOUCH_EVENT_TYPES[phase],
    touchPoints: phase === "up" ? [] : points.map(({ x, y }, id) => ({ x, y, id })),
  });
}

export async function sendPointer(
  page: Page,
  phase: "down" | "move" | "up",
  { x, y }: Point,
  { kind = "stylus", pressure = 1 }: PointerOptions = {},
) {
  if (kind === "finger") return sendTouches(page, phase, [{ x, y }]);
  const session = await getSession(page);
  await session.send("Input.dispatchMouseEvent", {
    type: MOUSE_EVENT_TYPES[phase],
    x,
    y,
    button: "left",
    buttons: phase === "up" ? 0 : 1,
    clickCount: 1,
    pointerType: kind === "stylus" ? "pen" : "mouse",
    force: phase === "up" ? 0 : pressure,
  });
}

/** Puts a pointer down at the first point and moves it through the others, without lifting it. */
export async function dragPointer(
  page: Page,
  [first, ...others]: Point[],
  options?: PointerOptions,
) {
  await sendPointer(page, "down", first!, options);
  for (const point of others) await sendPointer(page, "move", point, options);
}

/** Drags a pointer through `points` and lifts it, without a hold. */
export async function sendStroke(page: Page, points: Point[], options?: PointerOptions) {
  await runWithStoppedClock(page, async () => {
    await dragPointer(page, points, options);
    await sendPointer(page, "up", points.at(-1)!, options);
  });
}

/** Drags a stylus through `points` and leaves it down, so that it holds only at the last one. */
export async function sendHeldStroke(page: Page, points: Point[]) {
  await runWithStoppedClock(page, () => dragPointer(page, points));
}

export async function tapFingers(page: Page, fingerCount: number) {
  const { width, height } = page.viewportSize()!;
  const points = Array.from({ length: fingerCount }, (_, index) => ({
    x: width / 3 + index * 40,
    y: height / 2,
  }));
  await runWithStoppedClock(page, async () => {
    await sendTouches(page, "down", points);
    await sendTouches(page, "up", points);
  });
}

export async function pinchFingers(page: Page, start: [Point, Point], end: [Point, Point]) {
  await runWithStoppedClock(page, async () => {
    await sendTouches(page, "down", start);
    await sendTouches(page, "move", end);
    await sendTouches(page, "up", end);
  });
}
