import type { GalleryEntry } from "@filbert/engine/gallery/gallery";
import Copy from "lucide-react-native/icons/copy";
import FileHeart from "lucide-react-native/icons/file-heart";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { Row, RowContainer } from "../components/ui/row";
import { Sheet } from "../components/ui/sheet";
import { Text } from "../components/ui/text";
import { getEntryTitle } from "./gallery-text";
import { useArtworkActions } from "./use-artwork-actions";
import { useArtworkRecovery } from "./use-artwork-recovery";

interface ArtworkMenuProps {
  readonly entry: GalleryEntry;
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

export function ArtworkMenu({ entry, isOpen, onClose }: ArtworkMenuProps) {
  const { t } = useTranslation();
  const { requestRename, requestDuplicate, requestDeletion } = useArtworkActions(entry);
  const { startRecovery, progressDialog } = useArtworkRecovery(entry.id);

  function selectAction(requestAction: () => unknown) {
    onClose();
    requestAction();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={getEntryTitle(entry)}
        detail={entry.status === "ready" ? t("gallery.size", entry.artwork) : undefined}
        layout="rows"
      >
        {entry.status === "ready" ? (
          <>
            <Row
              icon={TextCursorInput}
              label={t("common.rename")}
              onPress={() => selectAction(requestRename)}
            />
            <Row
              icon={Copy}
              label={t("common.duplicate")}
              onPress={() => selectAction(requestDuplicate)}
            />
          </>
        ) : (
          <RowContainer>
            <Text tone="muted">{t(`gallery.${entry.status}.explanation`)}</Text>
          </RowContainer>
        )}
        {entry.status === "damaged" && (
          <Row
            icon={FileHeart}
            label={t("gallery.recovery.action")}
            onPress={() => selectAction(startRecovery)}
          />
        )}
        <Row
          icon={Trash}
          label={t("common.delete")}
          onPress={() => selectAction(requestDeletion)}
        />
      </Sheet>
      {progressDialog}
    </>
  );
}
