import { bindField, PanelSection, PanelSwitch } from "./panel-inputs";

export function StorageSection({ storage }: { readonly storage: { isFull: boolean } }) {
  return (
    <PanelSection title="Storage">
      <PanelSwitch label="Disk is full" {...bindField(storage, "isFull")} />
    </PanelSection>
  );
}
