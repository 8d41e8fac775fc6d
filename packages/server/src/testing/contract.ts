import { setAssistControls } from "@filbert/dev/backend/control-client";
import { startDevBackend } from "@filbert/dev/backend/start-dev-backend";
import { createTemporaryDatabase } from "@filbert/dev/backend/temporary-database";
import { beforeAll, describe } from "vitest";

/** Runs the same tests against the real and the fake server. */
export function describeContract(defineTests) {
  describe.each([
    ["real", createTemporaryDatabase],
    ["fake", async () => undefined],
  ])("the %s server", (_kind, createDatabase) => {
    const server = { url: "" };
    beforeAll(async () => {
      const database = await createDatabase();
      const backend = await startDevBackend({
        port: 0,
        databaseUrl: database?.url,
        logLevel: "silent",
      });
      server.url = backend.url;
      return async () => {
        await backend.close();
        await database?.drop();
      };
    });
    defineTests(server);
  });
}

export function setControls(user, controls) {
  return setAssistControls(user.apiUrl, user.subscriptionId, controls);
}
