import type { FakeBilling } from "./fakes/billing";
import type { FakePhotoLibrary } from "./fakes/output/destinations";

/** The stand-ins that the dev panel and the end-to-end tests operate. */
export interface DevControls {
  readonly billing: FakeBilling;
  /** Null on a phone, where storage is real. */
  readonly storage: { isFull: boolean } | null;
  /** Null on a phone, where the photo library is real. */
  readonly photoLibrary: FakePhotoLibrary | null;
}

declare global {
  interface Window {
    /** Set in the preview once the app has started. */
    devControls?: DevControls;
  }
}
