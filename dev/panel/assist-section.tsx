import { ASSIST_QUOTA } from "@filbert/protocol/limits";

import { ASSIST_OUTCOMES, setAssistControls } from "../backend/control-client";
import type { DevControls } from "../dev-controls";
import { PanelButton, PanelChoice, PanelRow, PanelSection, PanelSwitch } from "./panel-inputs";

const USED_COUNTS = [0, ASSIST_QUOTA - 1, ASSIST_QUOTA];

export function AssistSection({ controls }: { readonly controls: DevControls }) {
  const { apiUrl, billing, network } = controls;
  return (
    <PanelSection title="Studio Assist">
      <PanelChoice
        label="Job outcome"
        options={ASSIST_OUTCOMES}
        initialValue="done"
        onChange={(outcome) => void setAssistControls(apiUrl, billing.subscriptionId, { outcome })}
      />
      <PanelRow>
        {USED_COUNTS.map((assistUsed) => (
          <PanelButton
            key={assistUsed}
            label={`${assistUsed} used`}
            onPress={() => void setAssistControls(apiUrl, billing.subscriptionId, { assistUsed })}
          />
        ))}
      </PanelRow>
      {network && (
        <PanelSwitch
          label="Offline"
          initialValue={!network.isOnline()}
          onChange={(isOffline) => network.setOffline(isOffline)}
        />
      )}
    </PanelSection>
  );
}
