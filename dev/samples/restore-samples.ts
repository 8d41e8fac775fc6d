import { restoreBackup } from "@filbert/engine/backup/restore-backup";
import type { EngineHost } from "@filbert/engine/editor/engine-host";
import axios from "axios";
import { z } from "zod";

import { MemoryPickedFile } from "../fakes/output/document-picker";

/**
 * Restores each backup file of this directory, which the dev backend at `apiUrl` serves. The
 * settings in the files are not applied.
 */
export async function restoreSampleArtworks(host: EngineHost, apiUrl: string): Promise<void> {
  const client = axios.create({ baseURL: `${apiUrl}/dev/samples` });
  const { data: fileNames } = await client.get<string[]>("/");
  for (const fileName of fileNames) {
    const { data } = await client.get<ArrayBuffer>(fileName, { responseType: "arraybuffer" });
    const file = new MemoryPickedFile(new Uint8Array(data));
    await restoreBackup(host, file, { preferencesSchema: z.unknown() });
  }
}
