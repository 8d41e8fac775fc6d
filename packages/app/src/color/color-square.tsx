import { useTranslation } from "react-i18next";
import ColorPicker, { type ColorFormatsObject, Panel1 } from "reanimated-color-picker";

import { launchTheme } from "../styles/launch-theme";
import { type HsvColor, parseHsvColor } from "./hsv-color";
import type { HsvEditor } from "./use-hsv-editor";

/** Picks saturation from left to right and brightness from bottom to top. */
export function ColorSquare({ editor }: { readonly editor: HsvEditor }) {
  const { t } = useTranslation();
  const { committedColor, displayedColor, previewColor, commitColor } = editor;

  function getPickedColor({ hsv }: ColorFormatsObject): HsvColor {
    return { ...parseHsvColor(hsv), h: displayedColor.h };
  }

  // The thumb moves on the UI thread. Passing the dragged saturation and brightness back would
  // reset it to a position that is a frame old.
  const [hue, saturation, brightness] = [displayedColor.h, committedColor.s, committedColor.v].map(
    Math.round,
  );
  return (
    <ColorPicker
      value={`hsv(${hue}, ${saturation}%, ${brightness}%)`}
      thumbShape="ring"
      thumbSize={launchTheme.size.sliderThumb}
      thumbAnimationDuration={0}
      onChangeJS={(formats) => previewColor(getPickedColor(formats))}
      onCompleteJS={(formats) => commitColor(getPickedColor(formats))}
      style={{ flex: 1 }}
    >
      <Panel1
        accessibilityLabel={t("color.square")}
        style={{ borderRadius: launchTheme.radius.card, height: "100%" }}
      />
    </ColorPicker>
  );
}
