import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import { copyImage } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { getImageSize, renderImage } from "../graphics/images";

/** By EXIF orientation: a horizontal flip, then clockwise quarter turns, make the image upright. */
const CORRECTIONS = new Map([
  [2, { isFlipped: true, turnCount: 0 }],
  [3, { isFlipped: false, turnCount: 2 }],
  [4, { isFlipped: true, turnCount: 2 }],
  [5, { isFlipped: true, turnCount: 3 }],
  [6, { isFlipped: false, turnCount: 1 }],
  [7, { isFlipped: true, turnCount: 1 }],
  [8, { isFlipped: false, turnCount: 3 }],
]);

/** Takes ownership of `image`, and returns it upright. */
export function applyOrientation(graphics: Graphics, image: SkImage, orientation: number): SkImage {
  const correction = CORRECTIONS.get(orientation);
  if (correction === undefined) return image;
  const { width, height } = getImageSize(image);
  const size =
    correction.turnCount % 2 === 0 ? { width, height } : { width: height, height: width };
  try {
    return renderImage(graphics, size, (canvas) => {
      canvas.translate(size.width / 2, size.height / 2);
      canvas.rotate(90 * correction.turnCount, 0, 0);
      canvas.scale(correction.isFlipped ? -1 : 1, 1);
      copyImage(graphics, canvas, image, { x: -width / 2, y: -height / 2 });
    });
  } finally {
    image.dispose();
  }
}
