import { PortalProvider } from "@gorhom/portal";
import type { ReactNode } from "react";

import { DialogHost } from "./dialog-host";
import { ModalBackground } from "./modal-background";
import { ToastHost } from "./toast-host";

/** Draws dialogs and toasts above `children`. */
export function OverlayProvider({ children }: { readonly children: ReactNode }) {
  return (
    <>
      <PortalProvider>
        <ModalBackground kind="dialog">{children}</ModalBackground>
      </PortalProvider>
      <DialogHost />
      <ToastHost />
    </>
  );
}
