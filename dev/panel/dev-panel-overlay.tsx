import { registerDevMenuItems } from "expo-dev-client";
import { type PropsWithChildren, useEffect, useState } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";

import type { DevControls } from "../dev-controls";
import { DevPanel } from "./dev-panel";

/** Adds "Dev panel" to the developer menu, so that no button of its own covers the app. */
export function DevPanelOverlay({
  controls,
  children,
}: PropsWithChildren<{ readonly controls: DevControls }>) {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    void registerDevMenuItems([
      { name: "Dev panel", callback: () => setIsOpen(true), shouldCollapse: true },
    ]);
  }, []);

  function closePanel(): void {
    setIsOpen(false);
  }

  return (
    <>
      {children}
      <Modal
        visible={isOpen}
        transparent
        supportedOrientations={["portrait", "landscape"]}
        onRequestClose={closePanel}
      >
        <View style={styles.backdrop}>
          <Pressable
            role="button"
            aria-label="Close the dev panel"
            onPress={closePanel}
            style={StyleSheet.absoluteFill}
          />
          <DevPanel controls={controls} />
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: "center",
    backgroundColor: "rgba(0, 0, 0, 0.5)",
    flex: 1,
    justifyContent: "center",
    paddingVertical: 64,
  },
});
