import { Canvas, Group, Picture } from "@shopify/react-native-skia";
import type { ViewStyle } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { EyedropperSampler } from "../canvas/tools/eyedropper-sampler";
import { getLensCenter, MAGNIFIER_RADIUS_PT } from "../canvas/tools/magnifier";

const CANVAS_STYLE = { height: 2 * MAGNIFIER_RADIUS_PT, width: 2 * MAGNIFIER_RADIUS_PT };
const CENTER_TRANSFORM = [{ translateX: MAGNIFIER_RADIUS_PT }, { translateY: MAGNIFIER_RADIUS_PT }];
const LENS_STYLE: ViewStyle = {
  left: -MAGNIFIER_RADIUS_PT,
  position: "absolute",
  top: -MAGNIFIER_RADIUS_PT,
};

/** The eyedropper's magnifier in a view of its own, because the window is too small to hold it. */
export function FloatingMagnifier({ sampler }: { readonly sampler: EyedropperSampler }) {
  const { picture, screenPoint } = sampler;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getLensCenter(screenPoint.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View pointerEvents="none" style={[LENS_STYLE, positionStyle]}>
      <Canvas colorSpace="srgb" style={CANVAS_STYLE}>
        <Group transform={CENTER_TRANSFORM}>
          <Picture picture={picture} />
        </Group>
      </Canvas>
    </Animated.View>
  );
}
