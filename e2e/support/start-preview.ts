import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { API_PORT_OFFSET } from "@filbert/dev/api-url";
import { startDevBackend } from "@filbert/dev/backend/start-dev-backend";
import { createTemporaryDatabase } from "@filbert/dev/backend/temporary-database";
import { startProductionPreview } from "@filbert/dev/scripts/production-preview";

/**
 * Serves a production build, and the real server on a database of its own. Metro's development
 * server would serialize the bundle again for each launch.
 */
async function main() {
  const port = Number(process.env.PORT);
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "filbert-preview-"));
  const database = await createTemporaryDatabase();
  try {
    const backendOptions = { port: port + API_PORT_OFFSET, databaseUrl: database.url };
    const backend = await startDevBackend(backendOptions);
    const preview = await startProductionPreview(outputDirectory, port);
    await once(process, "SIGTERM");
    await Promise.all([preview.close(), backend.close()]);
  } finally {
    await database.drop();
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

void main();
