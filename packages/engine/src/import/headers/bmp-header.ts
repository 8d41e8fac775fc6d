import type { Size } from "../../geometry/rect";
import { assertMinLength } from "./header-fields";

const OS2_HEADER_LENGTH = 12;

export function parseBmp(bytes: Uint8Array, view: DataView): Size {
  assertMinLength(bytes, view.getUint32(2, true));
  if (view.getUint32(14, true) === OS2_HEADER_LENGTH) {
    return { width: view.getUint16(18, true), height: view.getUint16(20, true) };
  }
  // A negative height means that the rows are stored from the top down.
  return { width: view.getInt32(18, true), height: Math.abs(view.getInt32(22, true)) };
}
