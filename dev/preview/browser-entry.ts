import type loadCanvasKit from "canvaskit-wasm";
import { registerRootComponent } from "expo";

import { DesktopFrame } from "./desktop-frame";

/** Defined by the script element in public/index.html. */
declare const CanvasKitInit: typeof loadCanvasKit;

const MAX_PHONE_SHORT_SIDE_PX = 500;

const isDesktopWindow =
  window.top === window && Math.min(innerWidth, innerHeight) > MAX_PHONE_SHORT_SIDE_PX;

/** Skia's web view ignores its colorSpace prop and selects Display P3, which oversaturates. */
function lockWebGlColorSpace(): void {
  Object.defineProperty(WebGL2RenderingContext.prototype, "drawingBufferColorSpace", { set() {} });
}

async function startPreviewApp(): Promise<void> {
  lockWebGlColorSpace();
  // Skia reads the global when it is imported, so the app is evaluated only afterward.
  globalThis.CanvasKit = await CanvasKitInit();
  const previewApp: typeof import("./preview-app") = require("./preview-app");
  await previewApp.registerPreviewApp();
}

if (isDesktopWindow) {
  registerRootComponent(DesktopFrame);
} else {
  void startPreviewApp();
}
