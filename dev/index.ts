import "@expo/metro-runtime";
import { Platform } from "react-native";

// Each entry imports modules that fail on the other platform, so only one may be evaluated.
if (Platform.OS === "web") {
  require("./preview/browser-entry");
} else {
  require("./phone-entry");
}
