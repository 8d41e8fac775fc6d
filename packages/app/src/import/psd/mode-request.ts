import type { PsdImportMode } from "@filbert/engine/import/psd/create-psd-artwork";
import type { PsdImportPlan } from "@filbert/engine/import/psd/plan-import";
import { create } from "zustand";

interface ModeRequest {
  readonly plan: PsdImportPlan;
  readonly onSettle: (mode: PsdImportMode | null) => void;
}

export const useModeRequest = create<{ readonly request: ModeRequest | null }>(() => ({
  request: null,
}));

/** Opens `PsdChangesDialog`, and resolves with the artist's choice, or with null when canceled. */
export function requestImportMode(plan: PsdImportPlan): Promise<PsdImportMode | null> {
  return new Promise((resolve) => {
    function onSettle(mode: PsdImportMode | null): void {
      useModeRequest.setState({ request: null });
      resolve(mode);
    }

    useModeRequest.setState({ request: { plan, onSettle } });
  });
}
