import { MAX_OBJECT_BYTES, MIN_OBJECT_BYTES } from '@withal/common/cloud';
import { CloudError, type CloudErrorCode } from '@withal/core/cloud';
import type {
  Clock,
  CloudObjectMetadata,
  CloudStore,
  TransferOptions,
} from '@withal/core/services';
import { createFakeClock } from './clock';

type StoredObject = CloudObjectMetadata & { body: Uint8Array };

const waitForDelayOrAbort = (delayMs: number, signal?: AbortSignal) =>
  new Promise<void>((resolve) => {
    const timeoutId = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timeoutId);
      resolve();
    });
  });

/**
 * One in-memory server, reached at any serverUrl. Give the same instance to two
 * devices to let them share it.
 */
export const createFakeCloudStore = (clock: Clock = createFakeClock()) => {
  const objects = new Map<string, StoredObject>();
  let failureCode: CloudErrorCode | null = null;
  let isOffline = false;
  let delayMs = 0;
  let requestCount = 0;
  let revision = 0;

  const simulateRequest = async ({ signal, onProgress }: TransferOptions) => {
    requestCount += 1;
    if (isOffline) {
      throw new CloudError('noConnection');
    }
    if (delayMs > 0 && !signal?.aborted) {
      onProgress?.(0.5);
      await waitForDelayOrAbort(delayMs, signal);
    }
    if (signal?.aborted) {
      throw new CloudError('cancelled');
    }
    if (failureCode) {
      throw new CloudError(failureCode);
    }
    onProgress?.(1);
  };

  const cloudStore: CloudStore = {
    putBackup: async ({ backupId }, body, options) => {
      if (body.length > MAX_OBJECT_BYTES) {
        throw new CloudError('tooLarge');
      }
      await simulateRequest(options);
      if (body.length < MIN_OBJECT_BYTES) {
        throw new CloudError('serverRefused');
      }
      if (options.ifMatch && options.ifMatch !== objects.get(backupId)?.etag) {
        throw new CloudError('conflict');
      }
      revision += 1;
      const metadata = {
        createdAt: clock.getTime(),
        size: body.length,
        etag: `"${revision}"`,
      };
      objects.set(backupId, { ...metadata, body: new Uint8Array(body) });
      return metadata;
    },
    getBackup: async ({ backupId }, options) => {
      await simulateRequest(options);
      const object = objects.get(backupId);
      if (!object) {
        throw new CloudError('notFound');
      }
      return { ...object, body: new Uint8Array(object.body) };
    },
    deleteBackup: async ({ backupId }) => {
      await simulateRequest({});
      objects.delete(backupId);
    },
  };

  return {
    ...cloudStore,
    /** The stored objects by backup ID. */
    objects,
    /** Counts every attempt, failed ones included. */
    getRequestCount: () => requestCount,
    /** While offline, requests reject at once with 'noConnection'. */
    setOffline: (value: boolean) => {
      isOffline = value;
    },
    /** Requests reject with code after the delay; null ends the failure. */
    setFailure: (code: CloudErrorCode | null) => {
      failureCode = code;
    },
    /** Requests report a progress of 0.5 and then wait for durationMs. */
    setDelay: (durationMs: number) => {
      delayMs = durationMs;
    },
  };
};
