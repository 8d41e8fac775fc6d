import { useState } from "react";

import { PanelButton, PanelSection, PanelStatus } from "./panel-inputs";

export function SamplesSection({ onLoad }: { readonly onLoad: () => Promise<void> }) {
  const [status, setStatus] = useState("Adds finished pictures to the Gallery.");

  function loadSamples(): void {
    setStatus("Loading…");
    onLoad().then(
      () => setStatus("Added to the Gallery."),
      (error: unknown) => setStatus(String(error)),
    );
  }

  return (
    <PanelSection title="Sample artworks">
      <PanelButton label="Load samples" onPress={loadSamples} />
      <PanelStatus message={status} />
    </PanelSection>
  );
}
