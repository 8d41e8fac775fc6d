import { ScrollView, StyleSheet } from "react-native";

import type { DevControls } from "../dev-controls";
import { AssistSection } from "./assist-section";
import { BillingSection } from "./billing-section";
import { PANEL_COLORS } from "./panel-inputs";
import { PhotosSection } from "./photos-section";
import { SamplesSection } from "./samples-section";
import { StorageSection } from "./storage-section";

/** Controls the fakes. It imports no app component, because it also renders without the app. */
export function DevPanel({ controls }: { readonly controls: DevControls }) {
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.sections}>
      <SamplesSection onLoad={controls.loadSampleArtworks} />
      <BillingSection billing={controls.billing} />
      {controls.storage && <StorageSection storage={controls.storage} />}
      {controls.photoLibrary && <PhotosSection photoLibrary={controls.photoLibrary} />}
      <AssistSection controls={controls} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: PANEL_COLORS.background,
    borderRadius: 16,
    flexGrow: 0,
    maxHeight: "100%",
    width: 336,
  },
  sections: { gap: 24, padding: 16 },
});
