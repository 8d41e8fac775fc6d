import "../i18n/i18next";
import { createFakeOutputServices } from "@filbert/dev/fakes/output/output-services";
import { StorageFullError } from "@filbert/engine/storage/file-store";
import { expect, it } from "vitest";

import { deliverFile } from "./deliver-file";

function deliverPng(services, destination) {
  return deliverFile(services, {
    destination,
    title: "Harbor",
    fileType: "png",
    writeContent: (file) => file.writeBytes(Uint8Array.of(1, 2)),
  });
}

it("deletes the temporary file after saving it to photos", async () => {
  const services = createFakeOutputServices(null, { isFull: false });

  await deliverPng(services, "photos");

  expect(services.temporaryFiles.fileCount).toBe(0);
});

it("deletes the temporary file after a failed write", async () => {
  const services = createFakeOutputServices(null, { isFull: true });

  await expect(deliverPng(services, "share")).rejects.toThrow(StorageFullError);

  expect(services.temporaryFiles.fileCount).toBe(0);
});

it("keeps a shared file that the share sheet or the receiving app can still read", async () => {
  const services = createFakeOutputServices(null, { isFull: false });

  await deliverPng(services, "share");

  expect(services.temporaryFiles.fileCount).toBe(1);
});

it("deletes a stale shared file at the next delivery", async () => {
  const services = createFakeOutputServices(null, { isFull: false });
  await deliverPng(services, "share");

  await deliverPng(services, "photos");

  expect(services.temporaryFiles.fileCount).toBe(0);
});
