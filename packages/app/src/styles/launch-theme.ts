import { Appearance } from "react-native";

import { themes } from "./theme";

// Unistyles 3.3.0 can crash natively when the theme changes at run time, so it is chosen once.
export const launchThemeName = Appearance.getColorScheme() === "dark" ? "dark" : "light";

/** The active theme as plain values, for icons, Skia, Reanimated views and third-party props. */
export const launchTheme = themes[launchThemeName];
