import { vi } from "vitest";

/**
 * Runs an operation once for each of its writes, on a new context whose disk is full from that write
 * on. Returns each run's context, whose disk has room again, with its error and the files that it left.
 */
export async function fillDiskAtEachWrite(createContext, runOperation) {
  const runs = [];
  for (let writeIndex = 0; ; writeIndex++) {
    const context = await createContext();
    let writeCount = 0;
    // The fakes read `isFull` once per write.
    const isFull = vi
      .spyOn(context.fileStore, "isFull", "get")
      .mockImplementation(() => writeCount++ >= writeIndex);
    const [{ reason: error }] = await Promise.allSettled([runOperation(context)]);
    isFull.mockRestore();
    if (writeCount === 0) throw new Error("runOperation made no write", { cause: error });
    if (writeCount <= writeIndex) return runs;
    runs.push({ context, error, files: new Map(context.fileStore.files) });
  }
}
