import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { closeArtworkEditor, openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { StorageFullError } from "@filbert/engine/storage/file-store";
import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";
import { useEffect, useState } from "react";

import { dismissToast, showToast } from "../components/ui/toast";
import { GALLERY_QUERY_KEY } from "../gallery/gallery-query";
import { LAYER_THUMBNAIL_QUERY_KEY } from "../layers/layer-thumbnail";
import type { Services } from "../services/services";
import { useServices } from "../services/services-context";
import type { OpenArtwork } from "./artwork-editor-context";
import { recordOpenArtwork } from "./canvas-preferences";
import { resetCanvasStore } from "./canvas-store";
import { ToolController } from "./tool-controller";
import { createTool } from "./tools/create-tool";

type OpenResult =
  | { readonly status: "pending" }
  | { readonly status: "open"; readonly artwork: OpenArtwork }
  | { readonly status: "failed"; readonly error: unknown };

function reportToolError(error: unknown): void {
  if (error instanceof StorageFullError) {
    showToast({ message: t("tools.storageFull"), isError: true });
    return;
  }
  console.error("canvas tool failed", error);
  showToast({ message: t("canvas.notices.editFailed"), isError: true });
}

async function openArtwork(services: Services, artworkId: string): Promise<OpenResult> {
  try {
    const editor = await openArtworkEditor(services, artworkId);
    const controller = new ToolController({
      editor,
      services,
      createTool,
      onError: reportToolError,
    });
    return { status: "open", artwork: { editor, controller } };
  } catch (error) {
    return { status: "failed", error };
  }
}

/** An editor with unsaved work outlives its screen, and saves by itself once there is room. */
function refreshGalleryOnSave(editor: ArtworkEditor, queryClient: QueryClient): void {
  const unsubscribe = editor.store.subscribe((state, previousState) => {
    if (state.saveStatus !== "saved" || previousState.saveStatus === "saved") return;
    if (state.isThumbnailCurrent) unsubscribe();
    void queryClient.invalidateQueries({ queryKey: GALLERY_QUERY_KEY });
  });
}

async function closeArtwork(
  { editor, controller }: OpenArtwork,
  queryClient: QueryClient,
): Promise<void> {
  await controller.dispose();
  await closeArtworkEditor(editor);
  // Their query functions would retain the editor and its history until the cache evicts them.
  queryClient.removeQueries({ queryKey: LAYER_THUMBNAIL_QUERY_KEY, type: "inactive" });
  const { artwork, saveStatus } = editor.store.getState();
  if (saveStatus === "storageFull" || saveStatus === "failed") {
    showToast({
      message: t("canvas.save.unsavedOnLeave", { title: artwork.title }),
      isError: true,
    });
    refreshGalleryOnSave(editor, queryClient);
  }
  await queryClient.invalidateQueries({ queryKey: GALLERY_QUERY_KEY });
}

/** Keeps an artwork open while the component is mounted. It is a resource, so it is not a query. */
export function useOpenArtwork(artworkId: string): OpenResult {
  const services = useServices();
  const queryClient = useQueryClient();
  const [result, setResult] = useState<OpenResult>({ status: "pending" });

  useEffect(() => {
    let isMounted = true;
    const opening = openArtwork(services, artworkId);
    void opening.then((opened) => {
      if (!isMounted) return;
      resetCanvasStore();
      setResult(opened);
    });
    return () => {
      isMounted = false;
      recordOpenArtwork(null);
      // The action of a notice would otherwise outlive the editor.
      dismissToast();
      void opening.then(async (opened) => {
        if (opened.status === "open") await closeArtwork(opened.artwork, queryClient);
      });
    };
  }, [services, queryClient, artworkId]);

  return result;
}
