import { MemoryPickedFile } from "@filbert/dev/fakes/output/document-picker";
import { strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, it, vi } from "vitest";

import { concatenateBytes } from "./bytes";
import { readZipDirectory, ZipFormatError } from "./zip-directory";
import { readZipEntry } from "./zip-entry";
import { ZipWriter } from "./zip-writer";

const MAX_BYTE_COUNT = 2 ** 20;
const content = strToU8("filbert ".repeat(20));

async function writeArchive(entries) {
  const chunks = [];
  const writer = new ZipWriter({ writeBytes: async (bytes) => void chunks.push(bytes) });
  for (const [name, bytes] of entries) await writer.addEntry(name, bytes);
  await writer.finishArchive();
  return concatenateBytes(chunks);
}

async function readLastEntry(archive, overrides = {}) {
  const source = new MemoryPickedFile(archive);
  const entries = await readZipDirectory(source);
  return readZipEntry(source, { ...entries.at(-1), ...overrides }, MAX_BYTE_COUNT);
}

describe("ZipWriter", () => {
  it("writes an archive that fflate's reader opens", async () => {
    const archive = await writeArchive([["猫/a.txt", content]]);

    expect(unzipSync(archive)).toEqual({ "猫/a.txt": content });
  });

  it("writes to the sink before the archive is finished", async () => {
    const writeBytes = vi.fn();
    const writer = new ZipWriter({ writeBytes });

    await writer.addEntry("a", new Uint8Array(2 ** 20));

    expect(writeBytes).toHaveBeenCalledOnce();
  });
});

describe("reading", () => {
  it.each([0, 9])("returns an entry of compression level %i", async (level) => {
    expect(await readLastEntry(zipSync({ a: content }, { level }))).toEqual(content);
  });

  it("inflates an entry that spans several chunks", async () => {
    const noise = crypto.getRandomValues(new Uint8Array(60_000));

    expect(await readLastEntry(zipSync({ a: noise }))).toEqual(noise);
  });

  it("returns the whole of a stored entry that contains zip signatures", async () => {
    const nestedArchive = await writeArchive([["a", content]]);

    expect(await readLastEntry(await writeArchive([["b", nestedArchive]]))).toEqual(nestedArchive);
  });

  it("lists more than 65,535 entries through the Zip64 records", async () => {
    const entries = Array.from({ length: 66_000 }, (_, index) => [`${index}`, Uint8Array.of(1)]);

    const directory = await readZipDirectory(new MemoryPickedFile(await writeArchive(entries)));

    expect(directory.length).toBe(66_000);
  });

  it("takes sizes from a Zip64 extra field", async () => {
    // Written by Info-ZIP: `printf filbert > a && zip -X -fz a.zip a`.
    const archive = Uint8Array.from(
      Buffer.from(
        "UEsDBC0AAAAAAGq2J15t+mGT//////////8BABQAYQEAEAAHAAAAAAAAAAcAAAAAAAAAZmlsYmVydFBLAQIeAy0AAAAAAGq2J15t+mGTBwAAAP////8BAAwAAAAAAAEAAACkgQAAAABhAQAIAAcAAAAAAAAAUEsGBiwAAAAAAAAAHgMtAAAAAAAAAAAAAQAAAAAAAAABAAAAAAAAADsAAAAAAAAAOgAAAAAAAABQSwYHAAAAAHUAAAAAAAAAAQAAAFBLBQYAAAAAAQABADsAAAD/////AAA=",
        "base64",
      ),
    );

    expect(await readLastEntry(archive)).toEqual(strToU8("filbert"));
  });

  it("converts backslashes in names", async () => {
    const [entry] = await readZipDirectory(new MemoryPickedFile(zipSync({ "a\\b": content })));

    expect(entry.name).toBe("a/b");
  });

  it.each([
    ["a wrong CRC", { crc: 1 }, "CRC"],
    ["more content than it declares", { byteCount: 10 }, "does not inflate to 10 bytes"],
    ["less content than it declares", { byteCount: 1000 }, "declared size"],
    ["a size over the limit", { byteCount: 2 ** 40 }, `over ${MAX_BYTE_COUNT}`],
    ["an unknown compression method", { compressionMethod: 14 }, "method 14"],
    ["an offset past the end", { headerOffset: 2 ** 20 }, "exceed file size"],
  ])("rejects an entry with %s", async (_description, overrides, expectedMessage) => {
    await expect(readLastEntry(zipSync({ a: content }), overrides)).rejects.toThrow(
      expectedMessage,
    );
  });

  it("rejects an archive that is truncated at any length", async () => {
    const archive = zipSync({ a: content });

    for (let length = 0; length < archive.length; length++) {
      await expect(readLastEntry(archive.slice(0, length))).rejects.toThrow(ZipFormatError);
    }
  });
});
