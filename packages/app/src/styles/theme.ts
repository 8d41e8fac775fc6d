const lightColors = {
  screen: "#ffffff",
  card: "#fafafa",
  /** Sheets, dialogs, toasts and capsules. */
  floating: "#ffffff",
  input: "#f4f4f5",
  secondaryFill: "#e4e4e7",
  /** The selected segment of a segmented control. */
  raisedFill: "#ffffff",
  border: "#e4e4e7",
  /** Translucent, so that it reads on any surface. */
  pressedFill: "rgba(0, 0, 0, 0.07)",
  selectedFill: "rgba(35, 153, 86, 0.12)",
  /** Opaque, so that the badge keeps its contrast on a button. */
  badgeFill: "#e5f3eb",
  swatchBorder: "rgba(0, 0, 0, 0.14)",
  sliderFill: "#c9c9cf",
  text: "#1a1a1e",
  mutedText: "#71717a",
  accentFill: "#20744a",
  accentIcon: "#239956",
  accentText: "#20744a",
  destructiveFill: "#b04138",
  errorText: "#9d433b",
  /** Text, icons and thumbs on the accent and destructive fills. */
  onFill: "#ffffff",
  backdrop: "rgba(0, 0, 0, 0.4)",
  /** Untinted, because a tint changes how painted colors look. */
  canvasSurround: "#d9d9d9",
  /** The two colors of the transparency checkerboard, which are the same in both themes. */
  paper: "#ffffff",
  checker: "#e2e2e2",
  /** Sample strokes in the Brush Library. */
  paintSample: "#2f66c4",
  markerSample: "#ee7d31",
  effectSample: "#a64ae8",
};

const darkColors: typeof lightColors = {
  screen: "#181b1a",
  card: "#1e2120",
  floating: "#1e2120",
  input: "#272a29",
  secondaryFill: "#434645",
  raisedFill: "#434645",
  border: "#323534",
  pressedFill: "rgba(255, 255, 255, 0.09)",
  selectedFill: "rgba(124, 203, 160, 0.16)",
  badgeFill: "#2d3c34",
  swatchBorder: "rgba(255, 255, 255, 0.24)",
  sliderFill: "#5c605f",
  text: "#fafafa",
  mutedText: "#a1a5a4",
  accentFill: "#20744a",
  accentIcon: "#7ccba0",
  accentText: "#7ccba0",
  destructiveFill: "#c64f43",
  errorText: "#d8847b",
  onFill: "#ffffff",
  backdrop: "rgba(0, 0, 0, 0.6)",
  canvasSurround: "#2b2b2b",
  paper: lightColors.paper,
  checker: lightColors.checker,
  paintSample: "#86b8ff",
  markerSample: "#ffa45c",
  effectSample: "#c785ff",
};

const metrics = {
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { card: 8, sheet: 16, pill: 999 },
  size: {
    icon: 20,
    control: 44,
    capsule: 48,
    row: 52,
    sliderTrack: 28,
    sliderThumb: 24,
    maxContentWidth: 560,
  },
  fontSize: { caption: 12, body: 15, subtitle: 16, title: 18, display: 20 },
  fontFamily: { regular: "PlusJakartaSans_400Regular", medium: "PlusJakartaSans_500Medium" },
  iconStrokeWidth: 1.5,
  opacity: { disabled: 0.5, pressed: 0.75 },
};

const lightShadows = {
  floating: "0 2px 12px rgba(0, 0, 0, 0.16)",
  paper: "0 1px 3px rgba(0, 0, 0, 0.14)",
  thumb: "0 1px 3px rgba(0, 0, 0, 0.3)",
};

const darkShadows = {
  ...lightShadows,
  /** A shadow alone does not separate a dark capsule from the gray around the canvas. */
  floating: `0 0 0 1px rgba(255, 255, 255, 0.1), ${lightShadows.floating}`,
};

export const themes = {
  light: { ...metrics, colors: lightColors, shadow: lightShadows },
  dark: { ...metrics, colors: darkColors, shadow: darkShadows },
};
