import type { VideoEncoder } from "@filbert/engine/timelapse/video-encoder";
import { requireNativeModule } from "expo";
import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";

import type { ImageEncodingRequest, OutputServices } from "../../export/output-services";
import { deviceDocumentPicker } from "./document-picker";
import { classifyWriteError } from "./file-store";
import { saveImage } from "./save-image";
import { deviceTemporaryFiles } from "./temporary-files";

async function encodeImage(request: ImageEncodingRequest): Promise<void> {
  const context = ImageManipulator.manipulate(request.sourceUri);
  try {
    for (const { width, height } of request.resizeSteps) context.resize({ width, height });
    await saveImage(await context.renderAsync(), request);
  } finally {
    context.release();
  }
}

function rethrowVideoError(error: unknown): never {
  throw classifyWriteError(error, "the video file", 0);
}

function createVideoEncoder(): VideoEncoder {
  const nativeModule = requireNativeModule<VideoEncoder>("VideoEncoder");
  return {
    startVideo: (settings) => nativeModule.startVideo(settings).catch(rethrowVideoError),
    appendFrames: (pixels, timestampsUs) =>
      nativeModule.appendFrames(pixels, timestampsUs).catch(rethrowVideoError),
    finishVideo: () => nativeModule.finishVideo().catch(rethrowVideoError),
    cancelVideo: () => nativeModule.cancelVideo(),
  };
}

async function requestPhotoPermission(): Promise<boolean> {
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly, [])).granted;
}

async function saveToPhotos(uri: string): Promise<void> {
  // Android's MimeTypeMap finds no extension in a file name that has one of these characters
  // unescaped, and expo-media-library then inserts a video into the image collection.
  const escapedUri = uri.replace(
    /[!$&'+,;=@~]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
  try {
    await Asset.create(escapedUri);
  } catch (error) {
    throw classifyWriteError(error, uri, new File(uri).size);
  }
}

export function createDeviceOutputServices(): OutputServices {
  const isAndroid = Platform.OS === "android";
  return {
    temporaryFiles: deviceTemporaryFiles,
    imageEncoder: { encodeImage },
    videoEncoder: createVideoEncoder(),
    photoLibrary: {
      requestPermission: requestPhotoPermission,
      saveFile: saveToPhotos,
      openPermissionSettings: () => Linking.openSettings(),
    },
    shareSheet: {
      // iOS takes the type from the extension, and can append a second one for a MIME type.
      shareFile: (uri, mimeType) => shareAsync(uri, isAndroid ? { mimeType } : {}),
    },
    documentPicker: deviceDocumentPicker,
  };
}
