import type { EditorState } from "@filbert/engine/editor/editor-state";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { confirmAction } from "../components/ui/dialog-requests";
import { useArtworkRecovery } from "../gallery/use-artwork-recovery";
import { useArtworkEditor } from "./artwork-editor-context";

type Damage = "earlierVersion" | "damagedTiles";

function getDamage({ isEarlierVersion, hasDamagedTiles }: EditorState): Damage | null {
  if (isEarlierVersion) return "earlierVersion";
  return hasDamagedTiles ? "damagedTiles" : null;
}

/** Tells the artist that the open artwork is incomplete, and offers to recover a copy. */
export function DamageNotice() {
  const { t } = useTranslation();
  const { store } = useArtworkEditor();
  const damage = useStore(store, getDamage);
  const artworkId = useStore(store, ({ artwork }) => artwork.id);
  const { startRecovery, progressDialog } = useArtworkRecovery(artworkId);

  const offerRecovery = useEffectEvent(async (kind: Damage) => {
    const isConfirmed = await confirmAction({
      title: t("gallery.recovery.offerTitle"),
      message: t(`gallery.recovery.${kind}`),
      confirmLabel: t("gallery.recovery.action"),
      cancelLabel: t("gallery.recovery.decline"),
    });
    if (isConfirmed) startRecovery();
  });

  useEffect(() => {
    if (damage !== null) void offerRecovery(damage);
  }, [damage]);

  return progressDialog;
}
