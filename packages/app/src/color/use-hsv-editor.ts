import { useState } from "react";

import { setColor, useColorStore } from "./color-store";
import { convertHsvToHex, type HsvColor, parseHsvColor } from "./hsv-color";

export interface HsvEditor {
  readonly committedColor: HsvColor;
  /** Follows a drag, and otherwise equals `committedColor`. */
  readonly displayedColor: HsvColor;
  readonly previewColor: (color: HsvColor) => void;
  readonly commitColor: (color: HsvColor) => void;
}

/** Edits the current color as hue, saturation and brightness. */
export function useHsvEditor(): HsvEditor {
  const hexColor = useColorStore((state) => state.color);
  const [pickedColor, setPickedColor] = useState(() => parseHsvColor(hexColor));
  const [drag, setDrag] = useState<{ startHexColor: string; color: HsvColor } | null>(null);
  // The square reports no end for a touch that the system cancels.
  if (drag !== null && drag.startHexColor !== hexColor) setDrag(null);
  // A gray has no hue in hex, so the picked channels are kept until another control sets the color.
  const committedColor =
    convertHsvToHex(pickedColor) === hexColor ? pickedColor : parseHsvColor(hexColor);

  function commitColor(color: HsvColor) {
    setPickedColor(color);
    setDrag(null);
    setColor(convertHsvToHex(color));
  }

  return {
    committedColor,
    displayedColor: drag?.color ?? committedColor,
    previewColor: (color) => setDrag({ startHexColor: hexColor, color }),
    commitColor,
  };
}
