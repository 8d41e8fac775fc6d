import type { PsdImportMode } from "@filbert/engine/import/psd/create-psd-artwork";
import type { PsdImportPlan } from "@filbert/engine/import/psd/plan-import";
import { create } from "zustand";

interface ModeRequest {
  readonly plan: PsdImportPlan;
  readonly onSettle: (mode: PsdImportMode | null) => void;
}

interface ModeRequestState {
  /** Remains after it is settled, until the sheet has slid out of view. */
  readonly request: ModeRequest | null;
  readonly isOpen: boolean;
}

export const useModeRequest = create<ModeRequestState>(() => ({ request: null, isOpen: false }));

/** Opens `PsdChangesSheet`, and resolves with the artist's choice, or with null when canceled. */
export function requestImportMode(plan: PsdImportPlan): Promise<PsdImportMode | null> {
  return new Promise((resolve) => {
    function onSettle(mode: PsdImportMode | null): void {
      useModeRequest.setState({ isOpen: false });
      resolve(mode);
    }

    useModeRequest.setState({ request: { plan, onSettle }, isOpen: true });
  });
}
