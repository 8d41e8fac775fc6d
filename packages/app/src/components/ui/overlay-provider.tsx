import { PortalProvider } from "@gorhom/portal";
import type { ReactNode } from "react";

import { DialogHost } from "./dialog-host";
import { ToastHost } from "./toast-host";

/** Draws dialogs and toasts above `children`. */
export function OverlayProvider({ children }: { readonly children: ReactNode }) {
  return (
    <>
      <PortalProvider>{children}</PortalProvider>
      <DialogHost />
      <ToastHost />
    </>
  );
}
