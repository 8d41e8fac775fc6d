import { ImageManipulator } from "expo-image-manipulator";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { ImageEncodingRequest, OutputServices } from "../../export/output-services";
import { deviceDocumentPicker } from "./document-picker";
import { devicePhotoLibrary } from "./photo-library";
import { saveImage } from "./save-image";
import { deviceTemporaryFiles } from "./temporary-files";
import { createDeviceVideoEncoder } from "./video-encoder";

async function encodeImage(request: ImageEncodingRequest): Promise<void> {
  const context = ImageManipulator.manipulate(request.sourceUri);
  try {
    for (const { width, height } of request.resizeSteps) context.resize({ width, height });
    await saveImage(await context.renderAsync(), request);
  } finally {
    context.release();
  }
}

export function createDeviceOutputServices(): OutputServices {
  const isAndroid = Platform.OS === "android";
  return {
    temporaryFiles: deviceTemporaryFiles,
    imageEncoder: { encodeImage },
    videoEncoder: createDeviceVideoEncoder(),
    photoLibrary: devicePhotoLibrary,
    shareSheet: {
      // iOS takes the type from the extension, and can append a second one for a MIME type.
      shareFile: (uri, mimeType) => shareAsync(uri, isAndroid ? { mimeType } : {}),
    },
    documentPicker: deviceDocumentPicker,
  };
}
