import { File } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Linking } from "react-native";

import type { PhotoLibrary } from "../../export/output-services";
import { classifyWriteError } from "./write-errors";

async function requestPermission(): Promise<boolean> {
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly, [])).granted;
}

async function saveFile(uri: string): Promise<void> {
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

export const devicePhotoLibrary: PhotoLibrary = {
  requestPermission,
  saveFile,
  openPermissionSettings: () => Linking.openSettings(),
};
