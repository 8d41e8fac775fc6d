import "../i18n/i18next";
import { createFakeServices } from "@filbert/dev/fakes/fake-services";
import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { FakeVideoEncoder } from "@filbert/dev/fakes/output/video-encoder";
import { addPaintedArtwork } from "@filbert/engine/backup/testing/test-gallery";
import { writeBackup } from "@filbert/engine/backup/write-backup";
import { openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { StorageFullError } from "@filbert/engine/storage/file-store";
import { fillDiskAtEachWrite } from "@filbert/engine/testing/full-disk";
import { copyTestHost, createTestHost } from "@filbert/engine/testing/test-editor";
import { exportVideo } from "@filbert/engine/timelapse/export-video";
import { openTimelapse } from "@filbert/engine/timelapse/timelapse";
import { beforeAll, describe, expect, it } from "vitest";

import { useEntitlementStore } from "../subscription/entitlement-store";
import { deliverFile } from "./deliver-file";
import { writeExport } from "./write-export";

const graphics = await loadGraphics();
const originalHost = createTestHost(graphics);
const artworkId = await addPaintedArtwork(originalHost, "Harbor");
useEntitlementStore.setState({ tier: "pro" });

async function writePicture(services, file, format) {
  const editor = await openArtworkEditor(services, artworkId);
  const options = { format, longSide: 64, isTransparent: false, quality: 0.9 };
  await writeExport({ services, editor, file, task: {} }, options);
}

async function writeVideo(services, file) {
  const timelapse = await openTimelapse(await openArtworkEditor(services, artworkId));
  const videoEncoder = new FakeVideoEncoder(() => file.writeBytes(Uint8Array.of(1)));
  await exportVideo(timelapse, { graphics, videoEncoder, uri: file.uri });
}

describe.each([
  ["png", writePicture],
  ["jpeg", writePicture],
  ["psd", writePicture],
  ["mp4", writeVideo],
  ["zip", (services, file) => writeBackup(services, file, { preferences: {} })],
])("a disk that fills at any write of a %s file", (fileType, writeContent) => {
  function shareFile(services) {
    return deliverFile(services, {
      destination: "share",
      title: "Harbor",
      fileType,
      writeContent: (file) => writeContent(services, file, fileType),
    });
  }

  let runs;
  beforeAll(async () => {
    runs = await fillDiskAtEachWrite(
      () => createFakeServices(graphics, copyTestHost(originalHost)),
      shareFile,
    );
  });

  it("is named as the cause", () => {
    for (const { error } of runs) expect(error).toBeInstanceOf(StorageFullError);
  });

  it("leaves no temporary file", () => {
    for (const { context } of runs) expect(context.temporaryFiles.fileCount).toBe(0);
  });

  it("leaves the artwork as it was", () => {
    for (const { files } of runs) expect(files).toEqual(originalHost.fileStore.files);
  });

  it("shares only the file of a retry once there is room", async () => {
    for (const { context } of runs) {
      await shareFile(context);

      expect(context.shareSheet.receivedFiles).toHaveLength(1);
    }
  });
});
