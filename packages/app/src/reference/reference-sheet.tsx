import {
  deleteReferenceImage,
  findReferenceImagePath,
  MAX_REFERENCE_SIDE,
  saveReferenceImage,
} from "@filbert/engine/gallery/reference-image";
import { useQuery } from "@tanstack/react-query";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Frame from "lucide-react-native/icons/frame";
import ImageIcon from "lucide-react-native/icons/image";
import Images from "lucide-react-native/icons/images";
import Trash from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";

import { useArtworkEditor } from "../canvas/artwork-editor-context";
import { Row } from "../components/ui/row";
import { Sheet } from "../components/ui/sheet";
import { Text } from "../components/ui/text";
import { useLongAction } from "../export/use-long-action";
import type { ImportSource } from "../import/import-services";
import { pickImage } from "../import/pick-image";
import { useServices } from "../services/services-context";
import { closeReference, type ReferenceSource, useReferenceStore } from "./reference-store";

const MAX_IMAGE_SIZE = { width: MAX_REFERENCE_SIDE, height: MAX_REFERENCE_SIDE };

interface ReferenceSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

/** Chooses what the reference window shows. */
export function ReferenceSheet({ isOpen, onClose }: ReferenceSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const artworkId = useArtworkEditor().store.getState().artwork.id;
  const shownKind = useReferenceStore((state) => state.source?.kind);
  const { startAction, progressDialog } = useLongAction();
  const { data: imagePath = null, refetch: refetchImagePath } = useQuery({
    queryKey: ["reference-image-path", artworkId],
    queryFn: () => findReferenceImagePath(services.fileStore, artworkId),
  });

  function showSource(source: ReferenceSource): void {
    useReferenceStore.setState({ source });
    onClose();
  }

  function chooseImage(source: ImportSource): void {
    startAction({
      failureTitle: t("reference.saveFailed"),
      async runAction(runWithProgress) {
        const request = { source, maxSize: MAX_IMAGE_SIZE };
        const picked = await pickImage(services, request, runWithProgress);
        if (picked === null) return;
        const path = await runWithProgress(t("reference.saving"), (task) =>
          saveReferenceImage(services, artworkId, picked.image, task),
        ).finally(() => picked.image.dispose());
        showSource({ kind: "image", path });
        await refetchImagePath();
      },
    });
  }

  function removeImage(): void {
    if (shownKind === "image") closeReference();
    startAction({
      failureTitle: t("reference.removeFailed"),
      async runAction() {
        await deleteReferenceImage(services.fileStore, artworkId);
        await refetchImagePath();
      },
    });
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t("reference.title")}
        layout="rows"
        footer={
          <Text variant="caption" tone="muted">
            {t("reference.hint")}
          </Text>
        }
      >
        <Row
          icon={Frame}
          label={t("reference.artwork")}
          description={t("reference.artworkDescription")}
          isSelected={shownKind === "artwork"}
          onPress={() => showSource({ kind: "artwork" })}
        />
        {imagePath !== null && (
          <Row
            icon={ImageIcon}
            label={t("reference.image")}
            description={t("reference.imageDescription")}
            isSelected={shownKind === "image"}
            onPress={() => showSource({ kind: "image", path: imagePath })}
          />
        )}
        <Row
          icon={Images}
          label={t("reference.choosePhoto")}
          onPress={() => chooseImage("photos")}
        />
        <Row
          icon={FolderOpen}
          label={t("reference.chooseFile")}
          onPress={() => chooseImage("files")}
        />
        {imagePath !== null && (
          <Row icon={Trash} label={t("reference.removeImage")} onPress={removeImage} />
        )}
      </Sheet>
      {progressDialog}
    </>
  );
}
