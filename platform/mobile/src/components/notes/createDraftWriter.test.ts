import { createDraftWriter } from './createDraftWriter';

const createWrite = () => jest.fn(async () => undefined);

beforeEach(() => jest.useFakeTimers());

it('runs only the latest of several quick writes', async () => {
  const writer = createDraftWriter(jest.fn());
  const [firstWrite, secondWrite] = [createWrite(), createWrite()];

  writer.scheduleWrite(firstWrite);
  await jest.advanceTimersByTimeAsync(499);
  writer.scheduleWrite(secondWrite);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(firstWrite).not.toHaveBeenCalled();
  expect(secondWrite).toHaveBeenCalledTimes(1);
});

it('writes every two seconds while changes never pause', async () => {
  const writer = createDraftWriter(jest.fn());
  const write = createWrite();

  for (let elapsedMs = 0; elapsedMs < 4_000; elapsedMs += 100) {
    writer.scheduleWrite(write);
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(write).toHaveBeenCalledTimes(2);
});

it('runs a write that was scheduled during a slow one', async () => {
  const writer = createDraftWriter(jest.fn());
  const laterWrite = createWrite();
  writer.scheduleWrite(
    () => new Promise((resolve) => setTimeout(resolve, 300)),
  );
  await jest.advanceTimersByTimeAsync(600);

  writer.scheduleWrite(laterWrite);
  await jest.advanceTimersByTimeAsync(500);

  expect(laterWrite).toHaveBeenCalledTimes(1);
});

it('retries a failed write on the next flush', async () => {
  const writer = createDraftWriter(jest.fn());
  writer.scheduleWrite(
    createWrite().mockRejectedValueOnce(new Error('SQLITE_FULL')),
  );

  expect(await writer.flushWrite()).toBe(false);
  expect(await writer.flushWrite()).toBe(true);
});

it('starts the final write after the running write has finished', async () => {
  const writer = createDraftWriter(jest.fn());
  const completedWrites: string[] = [];
  writer.scheduleWrite(async () => {
    await new Promise((resolve) => setTimeout(resolve, 300));
    completedWrites.push('draft');
  });
  await jest.advanceTimersByTimeAsync(600);

  void writer.runFinalWrite(async () => completedWrites.push('final'));
  await jest.advanceTimersByTimeAsync(300);

  expect(completedWrites).toEqual(['draft', 'final']);
});

it('runs no write after the final write', async () => {
  const writer = createDraftWriter(jest.fn());
  const write = createWrite();

  await writer.runFinalWrite(createWrite());
  writer.scheduleWrite(write);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(write).not.toHaveBeenCalled();
});
