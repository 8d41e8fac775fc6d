import type { FakeNetwork } from "./fakes/backend-connection";
import type { FakeBilling } from "./fakes/billing";
import type { FakePhotoLibrary } from "./fakes/output/destinations";

/** The stand-ins that the dev panel and the end-to-end tests operate. */
export interface DevControls {
  readonly billing: FakeBilling;
  /** The dev backend, whose control endpoint selects the Studio Assist outcome. */
  readonly apiUrl: string;
  /** Null on a phone, where the network is real. */
  readonly network: FakeNetwork | null;
  /** Null on a phone, where storage is real. */
  readonly storage: { isFull: boolean } | null;
  /** Null on a phone, where the photo library is real. */
  readonly photoLibrary: FakePhotoLibrary | null;
  /** Adds the pictures in dev/samples to the Gallery. */
  readonly loadSampleArtworks: () => Promise<void>;
}

declare global {
  interface Window {
    /** Set in the preview once the app has started. */
    devControls?: DevControls;
  }
}
