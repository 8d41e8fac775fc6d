import type { LucideIcon } from "lucide-react-native";

import { launchTheme } from "../../styles/launch-theme";
import type { Tone } from "./text";

const TONE_COLORS: Record<Tone, string> = {
  default: launchTheme.colors.text,
  muted: launchTheme.colors.mutedText,
  accent: launchTheme.colors.accentIcon,
  error: launchTheme.colors.errorText,
  onFill: launchTheme.colors.onFill,
};

interface IconProps {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
  readonly size?: number;
}

export function Icon({ icon: Glyph, tone = "default", size = launchTheme.size.icon }: IconProps) {
  return (
    <Glyph
      aria-hidden
      color={TONE_COLORS[tone]}
      size={size}
      strokeWidth={launchTheme.iconStrokeWidth}
    />
  );
}
