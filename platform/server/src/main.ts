import { once } from 'node:events';
import { parseConfig } from './config';
import { createLogger } from './logger';
import { startServer } from './startServer';

const logger = createLogger(process.stdout);

try {
  const config = parseConfig(process.env);
  logger.level = config.logLevel;

  const server = await startServer(config, logger);
  const stopSignal = Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  logger.info({ host: config.host, port: server.port }, 'server listening');

  await stopSignal;
  logger.info('server stopping');
  await server.stop();
} catch (error) {
  logger.fatal({ error }, 'server failed');
  process.exitCode = 1;
}
