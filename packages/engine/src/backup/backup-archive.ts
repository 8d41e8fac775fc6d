import type { z } from "zod";

import type { ByteSource } from "../formats/bytes";
import { readZipDirectory, type ZipEntry, ZipFormatError } from "../formats/zip-directory";
import { readZipEntry } from "../formats/zip-entry";
import { MAX_FILE_BYTE_COUNT } from "../storage/artwork-snapshot";
import { decodeJson } from "../storage/json-file";
import { BACKUP_MANIFEST_NAME, BackupCorruptError } from "./backup-format";

const MAX_MANIFEST_BYTES = 64 * 1024 * 1024;

function rethrowZipError(error: unknown): never {
  throw error instanceof ZipFormatError ? new BackupCorruptError(error.message) : error;
}

/** Returns the manifest's directory, which is not the root in a backup that was zipped again. */
function findRootPrefix(entries: readonly ZipEntry[]): string {
  const [manifestName] = entries
    .map(({ name }) => name)
    .filter((name) => name === BACKUP_MANIFEST_NAME || name.endsWith(`/${BACKUP_MANIFEST_NAME}`))
    .sort((first, second) => first.length - second.length);
  if (manifestName === undefined)
    throw new BackupCorruptError(`${BACKUP_MANIFEST_NAME} is missing`);
  return manifestName.slice(0, -BACKUP_MANIFEST_NAME.length);
}

export function parseBackupValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new BackupCorruptError(result.error.message);
  return result.data;
}

/** Reads verified files by their path from the manifest. Rejects with BackupCorruptError. */
export class BackupArchive {
  private constructor(
    private readonly source: ByteSource,
    private readonly entriesByName: ReadonlyMap<string, ZipEntry>,
    private readonly rootPrefix: string,
  ) {}

  static async openArchive(source: ByteSource): Promise<BackupArchive> {
    const entries = await readZipDirectory(source).catch(rethrowZipError);
    const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
    return new BackupArchive(source, entriesByName, findRootPrefix(entries));
  }

  /** Returns the declared byte count of each entry below `directory`, by its path from there. */
  getFileSizes(directory: string): Map<string, number> {
    const prefix = `${this.rootPrefix}${directory}/`;
    const entries = [...this.entriesByName.values()].filter(({ name }) => name.startsWith(prefix));
    return new Map(entries.map(({ name, byteCount }) => [name.slice(prefix.length), byteCount]));
  }

  async readFile(path: string): Promise<Uint8Array> {
    const entry = this.entriesByName.get(this.rootPrefix + path);
    if (entry === undefined) throw new BackupCorruptError(`${path} is missing`);
    const maxByteCount = path === BACKUP_MANIFEST_NAME ? MAX_MANIFEST_BYTES : MAX_FILE_BYTE_COUNT;
    return readZipEntry(this.source, entry, maxByteCount).catch(rethrowZipError);
  }

  async readJson(path: string): Promise<unknown> {
    const json = decodeJson(await this.readFile(path));
    if (json === undefined) throw new BackupCorruptError(`${path} is not JSON`);
    return json;
  }
}
