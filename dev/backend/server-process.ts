import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

const SERVER_ENTRY_PATH = "packages/server/src/main.ts";

export interface ServerProcess {
  readonly url: string;
  /** Everything that the process has written to stdout and stderr. */
  getOutput(): string;
  /** Resolves to the exit code. */
  close(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs a server on a free loopback port. `entryPath` is relative to the repository root. */
export async function startServerProcess(
  environment: Record<string, string>,
  entryPath = SERVER_ENTRY_PATH,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ["--import", "tsx", entryPath], {
    env: { NODE_ENV: "production", HOST: "127.0.0.1", PORT: "0", ...environment },
  });
  const closed = once(child, "close");
  let output = "";
  child.stderr.on("data", (chunk) => (output += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      output += `${line}\n`;
      if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).url);
    });
    child.on("close", (code) => reject(new Error(`server exited with code ${code}:\n${output}`)));
  });
  return {
    url,
    getOutput: () => output,
    async close(signal = "SIGTERM") {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
