import type { Size } from "../../geometry/rect";
import { checkLength } from "./header-fields";

export function parseBmp(bytes: Uint8Array, view: DataView): Size {
  checkLength(bytes, view.getUint32(2, true));
  // A negative height means that the rows are stored from the top down.
  return { width: view.getInt32(18, true), height: Math.abs(view.getInt32(22, true)) };
}
