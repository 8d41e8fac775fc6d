import { spawn } from "node:child_process";
import { once } from "node:events";

import { createTemporaryDatabase } from "@filbert/dev/backend/temporary-database";

/** Runs `npm run dev` with the real server on a database of its own. */
async function main() {
  const database = await createTemporaryDatabase();
  // A production bundle has the React that users run, which is also faster.
  const preview = spawn("npm", ["run", "dev", "--", "--production"], {
    stdio: "inherit",
    env: { ...process.env, DATABASE_URL: database.url },
  });
  // Playwright signals the whole process group, so the preview stops by itself.
  await Promise.race([once(process, "SIGTERM"), once(preview, "exit")]);
  await database.drop();
}

void main();
