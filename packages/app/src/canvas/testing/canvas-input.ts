import { openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createTestServices, renderApp } from "../../testing/render-app";

export const STYLUS_POSE = { pressure: 1, altitudeAngle: Math.PI / 2, azimuthAngle: 0 };

/** Opens a 512 px artwork in a viewport of the same size, so that a point is a canvas pixel. */
export async function renderCanvas() {
  const services = createTestServices();
  const { id } = await createTestArtwork(services);
  await renderApp({ url: `/artwork/${id}`, services });
  await fireEvent(await screen.findByTestId("canvas-viewport"), "layout", {
    nativeEvent: { layout: { x: 0, y: 0, width: 512, height: 512 } },
  });
  return { services, editor: await openArtworkEditor(services, id) };
}

export function getGestureConfig() {
  return getByGestureTestId("canvas-gesture").config;
}

function createTouchEvent(x, y) {
  return { changedTouches: [{ id: 0, x, y }] };
}

/** Drags a stylus from x = 50 to x = 350 without lifting it. */
export async function dragStylus({ y = 100 } = {}) {
  const config = getGestureConfig();
  const panEvent = { stylusData: STYLUS_POSE };
  await act(() => {
    config.onTouchesDown(createTouchEvent(50, y));
    config.onBegin(panEvent);
    for (const x of [150, 250, 350]) {
      config.onTouchesMove(createTouchEvent(x, y));
      config.onUpdate(panEvent);
    }
  });
}

export async function liftStylus({ y = 100 } = {}) {
  await act(() => {
    getGestureConfig().onTouchesUp(createTouchEvent(350, y));
    getGestureConfig().onFinalize();
  });
}
