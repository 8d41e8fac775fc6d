import { Circle, Path, Svg } from "react-native-svg";

import { launchTheme } from "../../styles/launch-theme";

const SIDE_PT = 32;
const FINGERTIP_RADIUS_PT = 3.25;

/** Each diagram is a dot for each fingertip, and an SVG path for the movement. */
const DIAGRAMS = {
  undo: {
    fingertips: [
      [11.5, 17],
      [20.5, 15],
    ],
    path: null,
  },
  redo: {
    fingertips: [
      [7.5, 18],
      [16, 13.5],
      [24.5, 17],
    ],
    path: null,
  },
  zoom: {
    fingertips: [
      [12.5, 19.5],
      [19.5, 12.5],
    ],
    path: "M24.5 7.5 28 4M23.5 4H28v4.5M7.5 24.5 4 28M4 23.5V28h4.5",
  },
  fullScreen: {
    fingertips: [
      [4.5, 18],
      [12, 13],
      [20.5, 14],
      [27.5, 20],
    ],
    path: null,
  },
  eyedropper: { fingertips: [[16, 16]], path: "M16 7a9 9 0 1 0 0 18a9 9 0 1 0 0-18" },
  shapeSnap: {
    fingertips: [[23, 11]],
    path: "M3 27c2-6 5-2 8-6s3-5 6.5-6.5M23 4.5a6.5 6.5 0 1 0 0 13a6.5 6.5 0 1 0 0-13",
  },
} as const;

export function GestureDiagram({ gesture }: { readonly gesture: keyof typeof DIAGRAMS }) {
  const { fingertips, path } = DIAGRAMS[gesture];
  const { colors, iconStrokeWidth } = launchTheme;
  return (
    <Svg aria-hidden width={SIDE_PT} height={SIDE_PT}>
      {path !== null && (
        <Path
          d={path}
          fill="none"
          stroke={colors.mutedText}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={iconStrokeWidth}
        />
      )}
      {fingertips.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={FINGERTIP_RADIUS_PT} fill={colors.accentIcon} />
      ))}
    </Svg>
  );
}
