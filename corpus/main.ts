import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

import { reportTargets, type Target } from "../benchmarks/benchmark";

/** The exports of `sets/<name>.ts`. */
interface CorpusSetModule {
  /** Returns the scores of the cases in `setDirectory`; none when it has no cases. */
  scoreCorpusSet(setDirectory: string): Promise<Target[]>;
}

async function main(): Promise<void> {
  const corpusDirectory = process.env.CORPUS_DIRECTORY;
  const setFiles = readdirSync(path.join(__dirname, "sets"));
  const setNames = setFiles.map((fileName) => path.parse(fileName).name);
  const requestedNames = process.argv.slice(2);
  if (!corpusDirectory || requestedNames.some((name) => !setNames.includes(name))) {
    console.error(`Usage: CORPUS_DIRECTORY=<path> npm run test:corpus -- [${setNames.join("|")}]`);
    process.exit(2);
  }
  for (const setName of requestedNames.length > 0 ? requestedNames : setNames) {
    const setDirectory = path.resolve(corpusDirectory, setName);
    const corpusSet: CorpusSetModule = await import(`./sets/${setName}.ts`);
    const targets = existsSync(setDirectory) ? await corpusSet.scoreCorpusSet(setDirectory) : [];
    console.log(`\n${setName}`);
    reportTargets(targets);
    if (targets.length === 0) {
      console.error(`${setDirectory} has no cases`);
      process.exitCode = 1;
    }
  }
}

void main();
