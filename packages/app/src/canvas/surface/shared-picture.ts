import { createPicture, type SkPicture } from "@shopify/react-native-skia";
import { makeMutable, type SharedValue } from "react-native-reanimated";
import { runOnUIAsync } from "react-native-worklets";

// Skia rejects a null picture on the phone.
const EMPTY_PICTURE = createPicture(() => undefined);

/** A picture that is recorded on the JavaScript thread and drawn on the UI thread. */
interface SharedPicture {
  readonly picture: SharedValue<SkPicture>;
  /** Takes ownership of `nextPicture` and disposes the previous one. Null shows nothing. */
  replacePicture(nextPicture: SkPicture | null): void;
}

function waitForUiThread(): Promise<void> {
  return runOnUIAsync(() => {
    "worklet";
  });
}

export function createSharedPicture(): SharedPicture {
  const picture = makeMutable(EMPTY_PICTURE);
  let ownedPicture: SkPicture | null = null;
  return {
    picture,
    replacePicture(nextPicture) {
      const previousPicture = ownedPicture;
      ownedPicture = nextPicture;
      picture.set(nextPicture ?? EMPTY_PICTURE);
      // Skia reads the shared value on both threads. Disposing here after the UI thread has
      // applied the swap races with neither.
      void waitForUiThread().then(() => previousPicture?.dispose());
    },
  };
}
