import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { closeArtworkEditor, openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { t } from "i18next";
import { useEffect, useState } from "react";

import { showToast } from "../components/ui/toast";
import { useServices } from "../services/services-context";
import { useCanvasPreferences } from "./canvas-preferences";

type OpenResult =
  | { readonly status: "pending" }
  | { readonly status: "open"; readonly editor: ArtworkEditor }
  | { readonly status: "failed"; readonly error: unknown };

async function closeArtwork(editor: ArtworkEditor): Promise<void> {
  await closeArtworkEditor(editor);
  const { artwork, saveStatus } = editor.store.getState();
  if (saveStatus === "storageFull" || saveStatus === "failed") {
    showToast({
      message: t("canvas.save.unsavedOnLeave", { title: artwork.title }),
      isError: true,
    });
  }
}

/** Keeps an artwork open while the component is mounted. It is a resource, so it is not a query. */
export function useOpenArtwork(artworkId: string): OpenResult {
  const services = useServices();
  const [result, setResult] = useState<OpenResult>({ status: "pending" });

  useEffect(() => {
    let isMounted = true;
    const opening = openArtworkEditor(services, artworkId).then(
      (editor): OpenResult => ({ status: "open", editor }),
      (error: unknown): OpenResult => ({ status: "failed", error }),
    );
    void opening.then((opened) => {
      if (!isMounted) return;
      setResult(opened);
      useCanvasPreferences.setState({ openArtworkId: opened.status === "open" ? artworkId : null });
    });
    return () => {
      isMounted = false;
      useCanvasPreferences.setState({ openArtworkId: null });
      void opening.then(async (opened) => {
        if (opened.status === "open") await closeArtwork(opened.editor);
      });
    };
  }, [services, artworkId]);

  return result;
}
