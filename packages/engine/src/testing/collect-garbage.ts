import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";

import { yieldToEventLoop } from "../tasks/task";

export async function collectGarbage() {
  // A WeakRef keeps its target until the end of the task that created it.
  await yieldToEventLoop();
  setFlagsFromString("--expose-gc");
  runInNewContext("gc")();
}
