import { ConfigError, parseConfig } from "./config";
import { startHttpServer } from "./http/http-server";
import { createLogger } from "./logger";
import { startBackend } from "./start-backend";

const logger = createLogger("info");

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on("SIGINT", resolve);
    process.on("SIGTERM", resolve);
  });
}

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  logger.level = config.LOG_LEVEL;
  const backend = await startBackend(config, logger);
  const server = await startHttpServer(backend.app, { host: config.HOST, port: config.PORT });
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ url: server.url }, "listening");

  logger.info({ signal: await shutdownSignal }, "shutting down");
  await server.close();
  await backend.close();
}

main().catch((error: unknown) => {
  if (error instanceof ConfigError) console.error(error.message);
  else logger.fatal({ error }, "the server cannot continue");
  process.exit(1);
});
