// The tracker instruments the prototypes of Skia's objects, so all of a test file's APIs share it.
const trackedObjects = new Set();
const instrumentedOwners = new WeakSet();

/** A canvas belongs to its surface or recorder, and values such as rectangles hold no native memory. */
function isDisposable(value) {
  return typeof value?.ref?.isDeleted === "function" && value.__typename__ !== "Canvas";
}

function trackObject(value) {
  if (!isDisposable(value)) return value;
  trackedObjects.add(value);
  instrumentMethods(Object.getPrototypeOf(value));
  return value;
}

function instrumentMethods(owner) {
  if (instrumentedOwners.has(owner)) return;
  instrumentedOwners.add(owner);
  for (const [name, { value: method }] of Object.entries(Object.getOwnPropertyDescriptors(owner))) {
    if (typeof method !== "function" || name === "constructor") continue;
    owner[name] = function callAndTrack(...parameters) {
      return trackObject(method.apply(this, parameters));
    };
  }
}

/** Tracks each object that `skia` creates from now on, and each object that those create. */
export function trackSkiaApi(skia) {
  instrumentMethods(skia);
  for (const factory of Object.values(skia).filter((value) => value?.CanvasKit !== undefined)) {
    instrumentMethods(Object.getPrototypeOf(factory));
  }
}

export function trackGraphics(graphics) {
  instrumentMethods(graphics);
  trackSkiaApi(graphics.skia);
}

/** Returns the tracked objects whose CanvasKit handles have not been deleted. */
export function getLiveSkiaObjects() {
  for (const object of trackedObjects) {
    if (object.ref.isDeleted()) trackedObjects.delete(object);
  }
  return [...trackedObjects];
}

/** Returns the number of live objects of each type, such as `{ Image: 12, Paint: 1 }`. */
export function countLiveSkiaObjects() {
  const counts = {};
  for (const { __typename__: type } of getLiveSkiaObjects()) counts[type] = (counts[type] ?? 0) + 1;
  return counts;
}
