import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { scheduleTransfer } from './transferQueue';

const LARGE_SIZE = 50_000_000;

/** Returns a function that completes the transfer. */
const startLargeTransfer = () =>
  new Promise<() => void>((resolve) => {
    scheduleTransfer(
      LARGE_SIZE,
      () =>
        new Promise<void>((completeTransfer) => {
          onTestFinished(() => completeTransfer());
          resolve(completeTransfer);
        }),
    );
  });

it('starts a third large transfer only after another completes', async () => {
  const completeFirstTransfer = await startLargeTransfer();
  await startLargeTransfer();
  const transfer = vi.fn();

  const result = scheduleTransfer(LARGE_SIZE, transfer);
  await flushPromises();
  expect(transfer).not.toHaveBeenCalled();

  completeFirstTransfer();
  await result;
  expect(transfer).toHaveBeenCalledOnce();
});

it('does not queue a small transfer behind large ones', async () => {
  await startLargeTransfer();
  await startLargeTransfer();
  const transfer = vi.fn();

  scheduleTransfer(5_000_000, transfer);

  expect(transfer).toHaveBeenCalledOnce();
});
