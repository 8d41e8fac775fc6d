import { createFileName } from "@filbert/engine/export/file-name";
import { t } from "i18next";

import { confirmAction } from "../components/ui/dialog-requests";
import { showToast } from "../components/ui/toast";
import type { OutputServices, PhotoLibrary, TemporaryFile } from "./output-services";

const FILE_TYPES = {
  png: { extension: "png", mimeType: "image/png" },
  jpeg: { extension: "jpg", mimeType: "image/jpeg" },
  psd: { extension: "psd", mimeType: "image/vnd.adobe.photoshop" },
  mp4: { extension: "mp4", mimeType: "video/mp4" },
  zip: { extension: "zip", mimeType: "application/zip" },
};

export type Destination = "photos" | "share";

interface Delivery {
  readonly destination: Destination;
  readonly title: string;
  readonly fileType: keyof typeof FILE_TYPES;
  writeContent(file: TemporaryFile): Promise<void>;
}

async function promptForSettings(photoLibrary: PhotoLibrary): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t("export.photoPermission.title"),
    message: t("export.photoPermission.message"),
    confirmLabel: t("export.photoPermission.openSettings"),
  });
  if (isConfirmed) await photoLibrary.openPermissionSettings();
}

/** Writes a temporary file and delivers it. A shared file is left for `deleteStaleFiles`. */
export async function deliverFile(services: OutputServices, delivery: Delivery): Promise<void> {
  const { temporaryFiles, photoLibrary, shareSheet } = services;
  const { destination, title } = delivery;
  if (destination === "photos" && !(await photoLibrary.requestPermission())) {
    return promptForSettings(photoLibrary);
  }

  const { extension, mimeType } = FILE_TYPES[delivery.fileType];
  const fileName = createFileName({
    title,
    extension,
    fallbackTitle: t("export.fallbackFileName"),
  });
  temporaryFiles.deleteStaleFiles();
  const file = temporaryFiles.createFile(fileName);
  let isFileInUse = false;
  try {
    await delivery.writeContent(file);
    if (destination === "photos") {
      await photoLibrary.saveFile(file.uri);
      showToast({ message: t("export.savedToPhotos") });
    } else {
      await shareSheet.shareFile(file.uri, mimeType);
      isFileInUse = true;
    }
  } finally {
    if (!isFileInUse) file.deleteFile();
  }
}
