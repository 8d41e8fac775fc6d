import { z } from "zod";

import { getArtworkPath, getManifestPath, MANIFESTS_DIRECTORY } from "./artwork-paths";
import type { FileStore } from "./file-store";
import { readJsonFile, writeJsonFile } from "./json-file";
import { listNumberedFiles } from "./numbered-files";
import { FORMAT_VERSION, type Manifest, manifestSchema } from "./records";
import { ArtworkDamagedError, ArtworkVersionError } from "./storage-errors";

const newerManifestSchema = z.object({ formatVersion: z.int().gt(FORMAT_VERSION) });

/** Returns the sequence numbers of an artwork's manifests, newest first. */
export async function listManifestSequences(
  fileStore: FileStore,
  artworkId: string,
): Promise<number[]> {
  const directory = getArtworkPath(artworkId, MANIFESTS_DIRECTORY);
  return (await listNumberedFiles(fileStore, directory, "json")).map(({ number }) => number);
}

/** Returns null for a manifest that was not written completely. */
export async function readManifest(
  fileStore: FileStore,
  artworkId: string,
  sequence: number,
): Promise<Manifest | null> {
  const json = await readJsonFile(fileStore, getArtworkPath(artworkId, getManifestPath(sequence)));
  const newerManifest = newerManifestSchema.safeParse(json).data;
  if (newerManifest) throw new ArtworkVersionError(artworkId, newerManifest.formatVersion);
  const manifest = manifestSchema.safeParse(json).data;
  return manifest?.artwork.id === artworkId ? manifest : null;
}

/** Returns the newest manifest that parses, whether or not the files that it refers to exist. */
export async function readNewestManifest(
  fileStore: FileStore,
  artworkId: string,
): Promise<Manifest> {
  for (const sequence of await listManifestSequences(fileStore, artworkId)) {
    const manifest = await readManifest(fileStore, artworkId, sequence);
    if (manifest !== null) return manifest;
  }
  throw new ArtworkDamagedError(artworkId, "no manifest is readable");
}

/** A manifest commits a save, so every file that it refers to is written before it. */
export async function writeManifest(
  fileStore: FileStore,
  sequence: number,
  content: Omit<Manifest, "formatVersion" | "savedAt">,
): Promise<void> {
  const savedAt = new Date().toISOString();
  const manifest = manifestSchema.parse({ ...content, formatVersion: FORMAT_VERSION, savedAt });
  const path = getArtworkPath(content.artwork.id, getManifestPath(sequence));
  await writeJsonFile(fileStore, path, manifest);
}
