import { SECOND_MS } from '@withal/common';
import { getBackupPath } from '@withal/common/cloud';
import { CloudError, type CloudErrorCode } from '@withal/core/cloud';
import type { CloudLocation, TransferOptions } from '@withal/core/services';
import axios, {
  isAxiosError,
  type AxiosProgressEvent,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { createIdleTimer } from './httpCloudStoreIdleTimer';

const IDLE_TIMEOUT_MS = 15 * SECOND_MS;

const ERROR_CODE_BY_STATUS: Record<number, CloudErrorCode> = {
  412: 'conflict',
  413: 'tooLarge',
  429: 'rateLimited',
  507: 'storageFull',
};

type BackupRequest = Pick<AxiosRequestConfig, 'data' | 'responseType'> & {
  method: 'PUT' | 'GET' | 'DELETE';
  headers?: Record<string, string | undefined>;
  signal?: AbortSignal;
  onUploadProgress?: TransferOptions['onProgress'];
  onDownloadProgress?: TransferOptions['onProgress'];
};

const getErrorCode = (method: string, status: number): CloudErrorCode => {
  // For PUT and DELETE, 404 means that the server address is wrong.
  if (status === 404 && method === 'GET') {
    return 'notFound';
  }
  return (
    ERROR_CODE_BY_STATUS[status] ??
    (status >= 500 ? 'serverUnavailable' : 'serverRefused')
  );
};

// The axios error is not kept as the cause: its config holds the backup ID.
const convertError = (error: unknown, request: BackupRequest): CloudError => {
  if (request.signal?.aborted) {
    return new CloudError('cancelled', `${request.method} was aborted`);
  }
  if (isAxiosError(error) && error.response) {
    const { status } = error.response;
    return new CloudError(
      getErrorCode(request.method, status),
      `${request.method} failed with status ${status}`,
    );
  }
  return new CloudError('noConnection', `${request.method} got no response`);
};

/**
 * Sends one request, and rejects with a CloudError unless the status is 2xx.
 * axios's own timeout is off because Android applies it to the whole request,
 * which a large backup on a slow connection exceeds.
 */
export const sendBackupRequest = async (
  location: CloudLocation,
  request: BackupRequest,
): Promise<AxiosResponse<unknown>> => {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const idleTimer = createIdleTimer(IDLE_TIMEOUT_MS, abortRequest);

  const createProgressListener =
    (onProgress: TransferOptions['onProgress']) =>
    ({ progress }: AxiosProgressEvent) => {
      idleTimer.restart();
      if (progress !== undefined) {
        onProgress?.(progress);
      }
    };

  request.signal?.addEventListener('abort', abortRequest);
  if (request.signal?.aborted) {
    abortRequest();
  }

  try {
    const pendingResponse = axios.request<unknown>({
      url: location.serverUrl + getBackupPath(location.backupId),
      method: request.method,
      data: request.data,
      responseType: request.responseType,
      headers: { ...request.headers, 'Cache-Control': 'no-cache, no-store' },
      withCredentials: false,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: createProgressListener(request.onUploadProgress),
      onDownloadProgress: createProgressListener(request.onDownloadProgress),
    });
    // React Native base64-encodes the body synchronously inside the call above.
    // That can take seconds, which must not count as idle time.
    idleTimer.restart();
    return await pendingResponse;
  } catch (error) {
    throw convertError(error, request);
  } finally {
    idleTimer.dispose();
    request.signal?.removeEventListener('abort', abortRequest);
  }
};
