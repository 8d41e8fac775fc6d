import type { OutputServices } from "@filbert/app/src/export/output-services";
import type { Graphics } from "@filbert/engine/graphics/graphics";

import { FakePhotoLibrary, FakeShareSheet } from "./destinations";
import { FakeDocumentPicker } from "./document-picker";
import { createFakeImageEncoder } from "./image-encoder";
import { MemoryTemporaryFiles, type SimulatedDisk } from "./temporary-files";
import { FakeVideoEncoder } from "./video-encoder";

export function createFakeOutputServices(graphics: Graphics, disk: SimulatedDisk) {
  const temporaryFiles = new MemoryTemporaryFiles(disk);
  return {
    temporaryFiles,
    imageEncoder: createFakeImageEncoder(graphics, temporaryFiles),
    videoEncoder: new FakeVideoEncoder(),
    photoLibrary: new FakePhotoLibrary(temporaryFiles),
    shareSheet: new FakeShareSheet(temporaryFiles),
    documentPicker: new FakeDocumentPicker(),
  } satisfies OutputServices;
}
