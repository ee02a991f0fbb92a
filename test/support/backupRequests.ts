import { createHash } from 'node:crypto';
import { request as createRequest } from 'node:http';

const UPLOAD_HEADERS = { 'Content-Type': 'application/octet-stream' };

export const putObject = (
  url: string,
  body: Uint8Array,
  headers: Record<string, string> = {},
) =>
  fetch(url, {
    method: 'PUT',
    body,
    headers: { ...UPLOAD_HEADERS, ...headers },
  });

/** Large bodies are compared by digest, which keeps a failure readable. */
export const getDigest = (body: Uint8Array) =>
  createHash('sha256').update(body).digest('hex');

export const downloadDigest = async (url: string) => {
  const response = await fetch(url);
  return getDigest(new Uint8Array(await response.arrayBuffer()));
};

/** Sends all but the last byte of a PUT that the server has begun to handle. */
export const startPartialUpload = async (url: string, body: Uint8Array) => {
  const request = createRequest(url, {
    method: 'PUT',
    agent: false,
    headers: {
      ...UPLOAD_HEADERS,
      'Content-Length': body.length,
      Expect: '100-continue',
    },
  });
  const statusOrError = new Promise((resolve) => {
    request.on('response', (response) => resolve(response.resume().statusCode));
    request.on('error', resolve);
  });
  await new Promise((resolve) => {
    request.on('continue', () => request.write(body.subarray(0, -1), resolve));
  });

  return {
    /** Sends the last byte, and resolves with the response status. */
    finish: () => {
      request.end(body.subarray(-1));
      return statusOrError;
    },
    abort: () => request.destroy(),
  };
};
