import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import { deviceImportServices } from "./import-services";
import { createCacheFile } from "./testing/cache-file";

jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const { importPicker, imageConverter } = deviceImportServices;
const JPEG_BYTES = [0xff, 0xd8, 0xff, 0xd9];

function convertPhoto(renderAsync) {
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, release() {} });
  const request = { maxSize: { width: 1080, height: 1920 }, outputFormat: "jpeg" };
  return imageConverter.convertImage({ uri: "file:///photo.heic" }, request);
}

async function renderJpeg() {
  return { saveAsync: async () => createCacheFile(JPEG_BYTES), release() {} };
}

test("a canceled photo picker gives no file", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await importPicker.pickFile("photos")).toBeNull();
});

test("closing a picked photo deletes the picker's copy", async () => {
  const copy = createCacheFile(JPEG_BYTES);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: copy.uri, fileName: null }] });

  (await importPicker.pickFile("photos")).closeFile();

  expect(copy.exists).toBe(false);
});

test("closing a picked document keeps it on Android, where it is the user's original", async () => {
  const file = createCacheFile(JPEG_BYTES);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: "Fox.jpg" }] });

  (await importPicker.pickFile("files")).closeFile();

  expect(file.exists).toBe(Platform.OS === "android");
});

test("a photo is scaled while it is decoded", async () => {
  await convertPhoto(renderJpeg);

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith("file:///photo.heic", {
    maxWidth: 1080,
    maxHeight: 1920,
  });
});

test("a conversion returns the saved file's bytes", async () => {
  expect([...(await convertPhoto(renderJpeg))]).toEqual(JPEG_BYTES);
});

test("a photo that the platform cannot decode is refused", async () => {
  const conversion = convertPhoto(() => Promise.reject(new Error("Loading bitmap failed")));

  await expect(conversion).rejects.toMatchObject({ reason: "undecodable" });
});
