import { type LevelWithSilent, type Logger, pino } from "pino";

/** Other properties are omitted: the `detail` of a PostgreSQL error quotes the row's values. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const code = "code" in error ? error.code : undefined;
  return { type: error.name, message: error.message, code, stack: error.stack };
}

export function createLogger(level: LevelWithSilent): Logger {
  return pino({ level, serializers: { error: serializeError } });
}
