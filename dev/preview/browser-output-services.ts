import type { OutputServices } from "@filbert/app/src/export/output-services";
import type { Graphics } from "@filbert/engine/graphics/graphics";

import { FakePhotoLibrary, FakeShareSheet } from "../fakes/output/destinations";
import { FakeDocumentPicker, MemoryPickedFile } from "../fakes/output/document-picker";
import { createFakeOutputServices } from "../fakes/output/output-services";
import type { OutputFile, SimulatedDisk } from "../fakes/output/temporary-files";
import { FakeVideoEncoder } from "../fakes/output/video-encoder";
import { pickBrowserFile } from "./browser-file-picker";
import { encodeBrowserVideo } from "./browser-video";

function downloadFile({ name, bytes }: OutputFile): void {
  const link = document.createElement("a");
  link.download = name;
  link.href = URL.createObjectURL(new Blob([bytes]));
  link.click();
  URL.revokeObjectURL(link.href);
}

class BrowserDocumentPicker extends FakeDocumentPicker {
  override async pickFile(mimeTypes: readonly string[]): Promise<string | null> {
    const buffer = await (await pickBrowserFile(mimeTypes))?.arrayBuffer();
    this.pickedFile = buffer ? new MemoryPickedFile(new Uint8Array(buffer)) : null;
    return super.pickFile(mimeTypes);
  }
}

/** Saving and sharing download the file, and the document picker is the browser's. */
export function createBrowserOutputServices(graphics: Graphics, disk: SimulatedDisk) {
  const { temporaryFiles, imageEncoder } = createFakeOutputServices(graphics, disk);
  return {
    temporaryFiles,
    imageEncoder,
    videoEncoder: new FakeVideoEncoder(async (video) => {
      temporaryFiles.replaceFile(video.settings.uri, await encodeBrowserVideo(video));
    }),
    photoLibrary: new FakePhotoLibrary(temporaryFiles, downloadFile),
    shareSheet: new FakeShareSheet(temporaryFiles, downloadFile),
    documentPicker: new BrowserDocumentPicker(),
  } satisfies OutputServices;
}
