import { StyleSheet } from "react-native-unistyles";

import { launchThemeName } from "./launch-theme";
import { themes } from "./theme";

type AppThemes = typeof themes;

declare module "react-native-unistyles" {
  export interface UnistylesThemes extends AppThemes {}
}

StyleSheet.configure({ themes, settings: { initialTheme: launchThemeName } });
