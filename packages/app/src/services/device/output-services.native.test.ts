import { StorageFullError } from "@filbert/engine/storage/file-store";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { createDeviceOutputServices } from "./output-services";
import { createCacheFile } from "./testing/cache-file";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), requireNativeModule: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: "png", JPEG: "jpeg" },
}));

const { temporaryFiles, documentPicker, imageEncoder, photoLibrary, shareSheet } =
  createDeviceOutputServices();

afterEach(() => jest.restoreAllMocks());

describe("a temporary file", () => {
  test("appends each write", async () => {
    const file = temporaryFiles.createFile("a.zip");

    await file.writeBytes(Uint8Array.of(1, 2));
    await file.writeBytes(Uint8Array.of(9, 3, 9).subarray(1, 2));

    expect([...new File(file.uri).bytesSync()]).toEqual([1, 2, 3]);
  });

  test("reports a short write with no free space as StorageFullError", async () => {
    const file = temporaryFiles.createFile("a.zip");
    jest.spyOn(File.prototype, "open").mockReturnValueOnce({ async writeBytes() {}, close() {} });
    jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0);

    await expect(file.writeBytes(Uint8Array.of(1))).rejects.toThrow(StorageFullError);
  });

  test("is deleted without affecting another of the same name", () => {
    const files = [temporaryFiles.createFile("a.png"), temporaryFiles.createFile("a.png")];

    files[0].deleteFile();

    expect(files.map(({ uri }) => new File(uri).exists)).toEqual([false, true]);
  });

  test.each([
    [59, Platform.OS === "android"],
    [61, false],
  ])("that is %i minutes old survives cleanup: %s", (ageMinutes, isKept) => {
    const file = temporaryFiles.createFile("a.png");
    const laterMs = Date.now() + ageMinutes * 60_000;
    jest.spyOn(Date, "now").mockReturnValue(laterMs);

    temporaryFiles.deleteStaleFiles();

    expect(new File(file.uri).exists).toBe(isKept);
  });
});

describe("a picked file", () => {
  test("is null when the picker is canceled", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.pickFile(["application/zip"])).toBeNull();
  });

  test("is read at an offset", async () => {
    const pickedFile = await documentPicker.openFile(createCacheFile([1, 2, 3, 4]).uri);

    expect([...(await pickedFile.readBytes(1, 2))]).toEqual([2, 3]);
  });

  test("is kept on Android, where it is the user's original, and deleted on iOS", async () => {
    const file = createCacheFile([1]);

    (await documentPicker.openFile(file.uri)).closeFile();

    expect(file.exists).toBe(Platform.OS === "android");
  });

  test("is read from a copy when an Android provider cannot seek", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    jest.spyOn(File.prototype, "open").mockReturnValueOnce({ offset: null, size: 0, close() {} });

    const pickedFile = await documentPicker.openFile(createCacheFile([1, 2, 3]).uri);

    expect([...(await pickedFile.readBytes(2, 1))]).toEqual([3]);
  });
});

describe("an encoded image", () => {
  /** Returns the destination file of an encoding in which the manipulator saves `savedBytes`. */
  async function encodeImage(format, savedBytes) {
    const { uri } = createCacheFile(savedBytes);
    const image = { saveAsync: async () => ({ uri }), release() {} };
    ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release() {} });
    const { uri: destinationUri } = temporaryFiles.createFile("image");
    await imageEncoder.encodeImage({ destinationUri, resizeSteps: [], format, quality: 1 });
    return new File(destinationUri);
  }

  test("replaces the destination file", async () => {
    const file = await encodeImage("jpeg", [7, 0xff, 0xd9]);

    expect([...file.bytesSync()]).toEqual([7, 0xff, 0xd9]);
  });

  test.each(["png", "jpeg"])("is rejected when a full disk truncated the %s", async (format) => {
    jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0);

    await expect(encodeImage(format, [7])).rejects.toThrow(StorageFullError);
  });
});

test("photo permission is requested for writing only", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  await photoLibrary.requestPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test("punctuation is escaped in the URI of a file that is saved to photos", async () => {
  await photoLibrary.saveFile("file:///Mom's%20cat,%20Q&A!.mp4");

  expect(Asset.create).toHaveBeenCalledWith("file:///Mom%27s%20cat%2c%20Q%26A%21.mp4");
});

test("saving to photos with no free space is a StorageFullError", async () => {
  const { uri } = temporaryFiles.createFile("a.png");
  Asset.create.mockRejectedValueOnce(new Error("could not create the asset"));
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0);

  await expect(photoLibrary.saveFile(uri)).rejects.toThrow(StorageFullError);
});

test("only Android's share sheet is given a MIME type", async () => {
  await shareSheet.shareFile("file:///a.jpg", "image/jpeg");

  const expectedOptions = Platform.select({ android: { mimeType: "image/jpeg" }, ios: {} });
  expect(shareAsync).toHaveBeenCalledWith("file:///a.jpg", expectedOptions);
});
