import type { FakePhotoLibrary } from "../fakes/output/destinations";
import { bindField, PanelSection, PanelSwitch } from "./panel-inputs";

export function PhotosSection({ photoLibrary }: { readonly photoLibrary: FakePhotoLibrary }) {
  return (
    <PanelSection title="Photos">
      <PanelSwitch
        label="Permission is denied"
        {...bindField(photoLibrary, "isPermissionDenied")}
      />
    </PanelSection>
  );
}
