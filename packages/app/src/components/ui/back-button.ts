import { BackHandler, Platform } from "react-native";

/**
 * Sends Android's Back button to `onBack` until the returned function is called. Of several
 * listeners, only the newest one is called, so Back closes the top overlay.
 */
export function interceptBackButton(onBack: () => void): () => void {
  if (Platform.OS !== "android") return () => {};
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
