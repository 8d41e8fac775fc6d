import { StorageFullError } from "@filbert/engine/storage/file-store";
import { Directory, File, Paths } from "expo-file-system";

import { createDeviceFileStore } from "./file-store";

const bytes = Uint8Array.of(1, 2, 3);

function createFileStore() {
  return createDeviceFileStore(new Directory(Paths.document, crypto.randomUUID()));
}

function mockNextWrite(writeBytes) {
  jest.spyOn(File.prototype, "open").mockReturnValueOnce({ writeBytes, close() {} });
}

afterEach(() => jest.restoreAllMocks());

test("a file in a new directory reads back", async () => {
  const fileStore = createFileStore();

  await fileStore.createFile("a/b/c.bin", bytes);

  expect([...fileStore.readFileSync("a/b/c.bin")]).toEqual([1, 2, 3]);
});

test("an existing file is never overwritten", async () => {
  const fileStore = createFileStore();
  await fileStore.createFile("a.bin", bytes);

  await expect(fileStore.createFile("a.bin", Uint8Array.of(9))).rejects.toThrow("exists");
});

test("a short write is an error", async () => {
  mockNextWrite(async () => {});

  await expect(createFileStore().createFile("a.bin", bytes)).rejects.toThrow("has 0 bytes");
});

test("a failed write with no free space is a StorageFullError", async () => {
  mockNextWrite(() => Promise.reject(new Error("write failed")));
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0);

  await expect(createFileStore().createFile("a.bin", bytes)).rejects.toThrow(StorageFullError);
});

test("a listing has files with their sizes and directories", async () => {
  const fileStore = createFileStore();
  await fileStore.createFile("a/b.bin", bytes);
  await fileStore.createFile("a/c/d.bin", bytes);

  expect(await fileStore.listDirectory("a")).toEqual([
    { name: "b.bin", isDirectory: false, byteCount: 3 },
    { name: "c", isDirectory: true, byteCount: 0 },
  ]);
});

test.each(["a/b/c.bin", "a/b"])("deleting %s removes the file", async (path) => {
  const fileStore = createFileStore();
  await fileStore.createFile("a/b/c.bin", bytes);

  await fileStore.deletePath(path);

  expect(await fileStore.listDirectory("a/b")).toEqual([]);
});
