import {
  backupMetadataSchema,
  CREATED_AT_HEADER,
  getBackupHeadersSchema,
  MAX_OBJECT_BYTES,
  OBJECT_CONTENT_TYPE,
  OBJECT_VERSION,
  putBackupHeadersSchema,
  VERSION_HEADER,
} from '@withal/common/cloud';
import { CloudError } from '@withal/core/cloud';
import type { CloudStore } from '@withal/core/services';
import { z } from 'zod';
import { sendBackupRequest } from './httpCloudStoreRequest';

// A captive portal or a mistyped address can answer 200 to anything, so a
// response counts as success only when it matches the contract.

const putResponseSchema = z.object({
  headers: putBackupHeadersSchema,
  data: backupMetadataSchema,
});

const getResponseSchema = z.object({
  headers: getBackupHeadersSchema,
  data: z.instanceof(ArrayBuffer),
});

const deleteResponseSchema = z.object({ status: z.literal(204) });

const parseResponse = <Output>(
  schema: z.ZodType<Output>,
  response: unknown,
): Output => {
  const result = schema.safeParse(response);
  if (!result.success) {
    throw new CloudError('invalidResponse', z.prettifyError(result.error));
  }
  return result.data;
};

// axios sends the whole backing buffer of a typed array, whatever its range.
const getExactBuffer = (bytes: Uint8Array): ArrayBufferLike =>
  bytes.byteLength === bytes.buffer.byteLength
    ? bytes.buffer
    : new Uint8Array(bytes).buffer;

export const createHttpCloudStore = (): CloudStore => ({
  putBackup: async (location, body, { ifMatch, signal, onProgress }) => {
    if (body.length > MAX_OBJECT_BYTES) {
      throw new CloudError(
        'tooLarge',
        `body length (${body.length}) exceeds ${MAX_OBJECT_BYTES} bytes`,
      );
    }
    const response = await sendBackupRequest(location, {
      method: 'PUT',
      data: getExactBuffer(body),
      headers: { 'Content-Type': OBJECT_CONTENT_TYPE, 'If-Match': ifMatch },
      signal,
      onUploadProgress: onProgress,
    });
    const { headers, data } = parseResponse(putResponseSchema, response);
    return {
      createdAt: Date.parse(data.createdAt),
      size: data.size,
      etag: headers.etag,
    };
  },

  getBackup: async (location, { signal, onProgress }) => {
    const response = await sendBackupRequest(location, {
      method: 'GET',
      responseType: 'arraybuffer',
      signal,
      onDownloadProgress: onProgress,
    });
    const { headers, data } = parseResponse(getResponseSchema, response);
    if (headers[VERSION_HEADER] > OBJECT_VERSION) {
      throw new CloudError(
        'unsupportedVersion',
        `object version (${headers[VERSION_HEADER]}) exceeds ${OBJECT_VERSION}`,
      );
    }
    return {
      body: new Uint8Array(data),
      createdAt: Date.parse(headers[CREATED_AT_HEADER]),
      size: data.byteLength,
      etag: headers.etag,
    };
  },

  deleteBackup: async (location) => {
    const response = await sendBackupRequest(location, { method: 'DELETE' });
    parseResponse(deleteResponseSchema, response);
  },
});
