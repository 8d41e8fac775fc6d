import { PlusJakartaSans_400Regular } from "@expo-google-fonts/plus-jakarta-sans/400Regular";
import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium";
import { loadAsync } from "expo-font";

import { launchTheme } from "./launch-theme";

export function loadFonts(): Promise<void> {
  return loadAsync({
    [launchTheme.fontFamily.regular]: PlusJakartaSans_400Regular,
    [launchTheme.fontFamily.medium]: PlusJakartaSans_500Medium,
  });
}
