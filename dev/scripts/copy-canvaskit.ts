import { copyFileSync } from "node:fs";
import path from "node:path";

/** Puts CanvasKit where public/index.html loads it from. */
export function copyCanvasKit(): void {
  for (const fileName of ["canvaskit.js", "canvaskit.wasm"]) {
    const sourcePath = require.resolve(`canvaskit-wasm/bin/full/${fileName}`);
    copyFileSync(sourcePath, path.join(__dirname, "../public", fileName));
  }
}
