import { useTranslation } from "react-i18next";

import { Slider, SliderTrack } from "../components/ui/slider";
import { convertHsvToHex, type HsvColor } from "./hsv-color";
import type { HsvEditor } from "./use-hsv-editor";

const HUE_SPECTRUM = ["#ff0000", "#ffff00", "#00ff00", "#00ffff", "#0000ff", "#ff00ff", "#ff0000"];

interface ChannelSliderProps {
  readonly channel: keyof HsvColor;
  readonly editor: HsvEditor;
  readonly isLabelHidden?: boolean;
}

export function ChannelSlider({ channel, editor, isLabelHidden }: ChannelSliderProps) {
  const { t } = useTranslation();
  const { displayedColor, previewColor, commitColor } = editor;
  const SliderComponent = isLabelHidden ? SliderTrack : Slider;
  const isHue = channel === "h";

  function replaceChannel(value: number): HsvColor {
    return { ...displayedColor, [channel]: value };
  }

  return (
    <SliderComponent
      label={t(`color.channels.${channel}`)}
      value={Math.round(displayedColor[channel])}
      minimum={0}
      maximum={isHue ? 359 : 100}
      step={1}
      formatValue={(value) => `${value}${isHue ? "°" : "%"}`}
      gradientColors={isHue ? HUE_SPECTRUM : [0, 100].map(replaceChannel).map(convertHsvToHex)}
      onChange={(value) => previewColor(replaceChannel(value))}
      onCommit={(value) => commitColor(replaceChannel(value))}
    />
  );
}
