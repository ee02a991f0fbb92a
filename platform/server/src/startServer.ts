import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@withal/common';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import type { Config } from './config';
import { createPool, migrateDatabase } from './database';
import { createApp } from './http/createApp';

// Node's default of 5 minutes would end a 50 MB upload at 1 Mbit/s.
const REQUEST_TIMEOUT_MS = HOUR_MS;
const SOCKET_IDLE_TIMEOUT_MS = MINUTE_MS;
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

export type RunningServer = {
  port: number;
  /** Gives active requests SHUTDOWN_TIMEOUT_MS to finish. */
  stop: () => Promise<void>;
};

export const startServer = async (
  config: Config,
  logger: Logger,
): Promise<RunningServer> => {
  await migrateDatabase(config.databaseUrl);

  const pool = createPool(config.databaseUrl, logger);
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    createApp(config, pool, logger),
  );
  server.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  await once(server.listen(config.port, config.host), 'listening');

  const stop = async () => {
    const timeoutId = setTimeout(
      () => server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    await once(server.close(), 'close');
    clearTimeout(timeoutId);
    await pool.end();
  };

  return { port: (server.address() as AddressInfo).port, stop };
};
