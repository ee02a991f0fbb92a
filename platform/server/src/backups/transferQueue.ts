import { Semaphore } from 'async-mutex';

const LARGE_OBJECT_BYTES = 5_000_000;
const MAX_LARGE_TRANSFER_COUNT = 2;

const semaphore = new Semaphore(MAX_LARGE_TRANSFER_COUNT);

/**
 * Runs transfer, which copies size bytes to or from PostgreSQL. Large transfers
 * queue, before they take a connection, so that they cannot exhaust the pool or
 * saturate this process's event loop.
 */
export const scheduleTransfer = <Result>(
  size: number,
  transfer: () => Promise<Result>,
): Promise<Result> =>
  size > LARGE_OBJECT_BYTES ? semaphore.runExclusive(transfer) : transfer();
