const DEBOUNCE_MS = 500;
const MAX_WAIT_MS = 2_000;

type Write = () => Promise<unknown>;
type TimerId = ReturnType<typeof setTimeout>;

export type DraftWriter = {
  /** Debounces `write`. It replaces a scheduled write that has not started. */
  scheduleWrite: (write: Write) => void;
  /** Runs the scheduled or failed write now. Resolves whether it succeeded. */
  flushWrite: () => Promise<boolean>;
  /**
   * Runs `write` after any running one, and drops all others, so that none can
   * recreate a draft that `write` deletes. If it rejects, writing resumes.
   */
  runFinalWrite: (write: Write) => Promise<void>;
};

export const createDraftWriter = (
  onSettled: (hasFailed: boolean) => void,
): DraftWriter => {
  let unsavedWrite: Write | null = null;
  let lastFlush = Promise.resolve(true);
  let isStopped = false;
  let debounceTimerId: TimerId | undefined;
  let maxWaitTimerId: TimerId | undefined;

  const runUnsavedWrite = async (): Promise<boolean> => {
    const write = unsavedWrite;
    if (isStopped || write === null) return true;
    try {
      await write();
      // A newer write may have been scheduled while this one ran.
      if (unsavedWrite === write) unsavedWrite = null;
      onSettled(false);
      return true;
    } catch {
      onSettled(true);
      return false;
    }
  };

  const flushWrite = (): Promise<boolean> => {
    clearTimeout(debounceTimerId);
    clearTimeout(maxWaitTimerId);
    maxWaitTimerId = undefined;
    lastFlush = lastFlush.then(runUnsavedWrite);
    return lastFlush;
  };

  const scheduleWrite = (write: Write): void => {
    unsavedWrite = write;
    clearTimeout(debounceTimerId);
    debounceTimerId = setTimeout(flushWrite, DEBOUNCE_MS);
    maxWaitTimerId ??= setTimeout(flushWrite, MAX_WAIT_MS);
  };

  const runFinalWrite = async (write: Write): Promise<void> => {
    isStopped = true;
    await lastFlush;
    try {
      await write();
    } catch (error) {
      isStopped = false;
      void flushWrite();
      throw error;
    }
  };

  return { scheduleWrite, flushWrite, runFinalWrite };
};
