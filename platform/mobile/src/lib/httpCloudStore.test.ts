import { MAX_OBJECT_BYTES } from '@withal/common/cloud';
import { getLastRequest, sendRequest } from '@withal/test/fakes/xmlHttpRequest';
import { AppState, type AppStateStatus } from 'react-native';
import { createHttpCloudStore } from './httpCloudStore';

const BACKUP_ID = '3f2b8c1e-7a45-4d69-9b10-5c6d7e8f9a0b';
const LOCATION = { serverUrl: 'https://save.example', backupId: BACKUP_ID };
const BODY = new Uint8Array(40).fill(7);
const CREATED_AT = '2027-01-08T15:00:00.000Z';

const PUT_RESPONSE = {
  status: 200,
  headers: { ETag: '"abc"' },
  body: JSON.stringify({ version: 1, createdAt: CREATED_AT, size: 40 }),
};

const GET_RESPONSE = {
  status: 200,
  headers: {
    ETag: '"abc"',
    'X-Backup-Version': '1',
    'X-Backup-Created-At': CREATED_AT,
  },
  body: BODY.buffer,
};

const CAPTIVE_PORTAL_RESPONSE = { status: 200, body: '<html>Sign in</html>' };

const cloudStore = createHttpCloudStore();

/** Starts an upload whose promise resolves to the error if it fails. */
const startUpload = () =>
  cloudStore.putBackup(LOCATION, BODY, {}).catch((error: unknown) => error);

const emitAppState = (appState: AppStateStatus) =>
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);

beforeEach(() => {
  jest.useFakeTimers();
  sendRequest.mockReset();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe('putBackup', () => {
  it('sends the body as an octet stream to the URL of the backup', () => {
    startUpload();

    expect(getLastRequest()).toMatchObject({
      method: 'PUT',
      url: `https://save.example/backups/${BACKUP_ID}`,
      headers: { 'content-type': 'application/octet-stream' },
    });
  });

  it('returns the metadata of the stored object', async () => {
    const upload = startUpload();

    getLastRequest().emitResponse(PUT_RESPONSE);

    expect(await upload).toEqual({
      createdAt: Date.parse(CREATED_AT),
      size: 40,
      etag: '"abc"',
    });
  });

  it('sends only the range of a view into a larger buffer', () => {
    const view = new Uint8Array([1, 2, 3, 4, 5]).subarray(1, 3);

    cloudStore.putBackup(LOCATION, view, {});

    expect([...new Uint8Array(getLastRequest().body)]).toEqual([2, 3]);
  });

  it.each(['"abc"', undefined])('sends ifMatch %s as If-Match', (ifMatch) => {
    cloudStore.putBackup(LOCATION, BODY, { ifMatch });

    expect(getLastRequest().headers['if-match']).toBe(ifMatch);
  });

  it('reports upload progress as a fraction', () => {
    const onProgress = jest.fn();
    cloudStore.putBackup(LOCATION, BODY, { onProgress });

    getLastRequest().upload.emitProgress(10, 40);

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  it('rejects an oversized body without a request', async () => {
    const body = new Uint8Array(MAX_OBJECT_BYTES + 1);

    const upload = cloudStore.putBackup(LOCATION, body, {});

    await expect(upload).rejects.toMatchObject({ code: 'tooLarge' });
    expect(sendRequest).not.toHaveBeenCalled();
  });

  it.each([
    [400, 'serverRefused'],
    [404, 'serverRefused'],
    [412, 'conflict'],
    [413, 'tooLarge'],
    [429, 'rateLimited'],
    [502, 'serverUnavailable'],
    [503, 'serverUnavailable'],
    [507, 'storageFull'],
  ])('maps status %i to %s', async (status, code) => {
    const upload = startUpload();

    getLastRequest().emitResponse({ status });

    expect(await upload).toMatchObject({ name: 'CloudError', code });
  });

  it('maps a network error to noConnection', async () => {
    const upload = startUpload();

    getLastRequest().emitNetworkError();

    expect(await upload).toMatchObject({ code: 'noConnection' });
  });

  it('rejects a 200 response that has no metadata', async () => {
    const upload = startUpload();

    getLastRequest().emitResponse(CAPTIVE_PORTAL_RESPONSE);

    expect(await upload).toMatchObject({ code: 'invalidResponse' });
  });
});

describe('getBackup', () => {
  it('requests binary data and bypasses the HTTP cache', () => {
    cloudStore.getBackup(LOCATION, {});

    expect(getLastRequest()).toMatchObject({
      method: 'GET',
      responseType: 'arraybuffer',
      headers: { 'cache-control': 'no-cache, no-store' },
    });
  });

  it('returns the body with its metadata', async () => {
    const download = cloudStore.getBackup(LOCATION, {});

    getLastRequest().emitResponse(GET_RESPONSE);

    expect(await download).toEqual({
      body: BODY,
      createdAt: Date.parse(CREATED_AT),
      size: 40,
      etag: '"abc"',
    });
  });

  it('reports download progress as a fraction', () => {
    const onProgress = jest.fn();
    cloudStore.getBackup(LOCATION, { onProgress });

    getLastRequest().emitProgress(30, 40);

    expect(onProgress.mock.calls).toEqual([[0.75]]);
  });

  it('maps status 404 to notFound', async () => {
    const download = cloudStore.getBackup(LOCATION, {});

    getLastRequest().emitResponse({ status: 404, body: new ArrayBuffer(8) });

    await expect(download).rejects.toMatchObject({ code: 'notFound' });
  });

  it('rejects a 200 response that has no metadata headers', async () => {
    const download = cloudStore.getBackup(LOCATION, {});

    getLastRequest().emitResponse({ status: 200, body: BODY.buffer });

    await expect(download).rejects.toMatchObject({ code: 'invalidResponse' });
  });

  it('rejects an object of a newer version', async () => {
    const download = cloudStore.getBackup(LOCATION, {});

    getLastRequest().emitResponse({
      ...GET_RESPONSE,
      headers: { ...GET_RESPONSE.headers, 'X-Backup-Version': '2' },
    });

    await expect(download).rejects.toMatchObject({
      code: 'unsupportedVersion',
    });
  });
});

describe('deleteBackup', () => {
  it('resolves when the server answers DELETE with 204', async () => {
    const deletion = cloudStore.deleteBackup(LOCATION);

    getLastRequest().emitResponse({ status: 204 });

    await expect(deletion).resolves.toBeUndefined();
    expect(getLastRequest().method).toBe('DELETE');
  });

  it('does not accept 200 as a confirmation', async () => {
    const deletion = cloudStore.deleteBackup(LOCATION);

    getLastRequest().emitResponse(CAPTIVE_PORTAL_RESPONSE);

    await expect(deletion).rejects.toMatchObject({ code: 'invalidResponse' });
  });
});

describe('cancellation', () => {
  it('aborts the request when the signal aborts', async () => {
    const controller = new AbortController();
    const download = cloudStore.getBackup(LOCATION, {
      signal: controller.signal,
    });

    controller.abort();

    await expect(download).rejects.toMatchObject({ code: 'cancelled' });
    expect(getLastRequest().isAborted).toBe(true);
  });

  it('sends nothing when the signal is already aborted', async () => {
    const download = cloudStore.getBackup(LOCATION, {
      signal: AbortSignal.abort(),
    });

    await expect(download).rejects.toMatchObject({ code: 'cancelled' });
    expect(sendRequest).not.toHaveBeenCalled();
  });
});

describe('idle timeout', () => {
  it('aborts with noConnection after 15 s without progress', async () => {
    const upload = startUpload();

    jest.advanceTimersByTime(15_000);

    expect(await upload).toMatchObject({ code: 'noConnection' });
    expect(getLastRequest().isAborted).toBe(true);
  });

  it('sets no native timeout', () => {
    startUpload();

    expect(getLastRequest()).toMatchObject({ timeout: 0 });
  });

  it('restarts on upload progress', () => {
    startUpload();

    jest.advanceTimersByTime(14_000);
    getLastRequest().upload.emitProgress(10, 40);
    jest.advanceTimersByTime(14_000);

    expect(getLastRequest().isAborted).toBe(false);
  });

  it('restarts on download progress', () => {
    cloudStore.getBackup(LOCATION, {});

    jest.advanceTimersByTime(14_000);
    getLastRequest().emitProgress(10, 40);
    jest.advanceTimersByTime(14_000);

    expect(getLastRequest().isAborted).toBe(false);
  });

  it('excludes the time that send spends encoding the body', async () => {
    sendRequest.mockImplementation(() => jest.advanceTimersByTime(20_000));
    const upload = startUpload();

    await jest.advanceTimersByTimeAsync(14_000);
    getLastRequest().emitResponse(PUT_RESPONSE);

    expect(await upload).toMatchObject({ etag: '"abc"' });
  });

  it('does not run in the background', () => {
    startUpload();

    emitAppState('background');
    getLastRequest().upload.emitProgress(10, 40);
    jest.advanceTimersByTime(60_000);

    expect(getLastRequest().isAborted).toBe(false);
  });

  it.each([
    [14_999, false],
    [15_000, true],
  ])(
    '%i ms after a return to the foreground, isAborted is %s',
    (elapsedMs, isAborted) => {
      startUpload();
      jest.advanceTimersByTime(10_000);
      emitAppState('background');

      emitAppState('active');
      jest.advanceTimersByTime(elapsedMs);

      expect(getLastRequest().isAborted).toBe(isAborted);
    },
  );

  it('leaves no timer after the response', async () => {
    const upload = startUpload();

    getLastRequest().emitResponse(PUT_RESPONSE);
    await upload;

    expect(jest.getTimerCount()).toBe(0);
  });
});
