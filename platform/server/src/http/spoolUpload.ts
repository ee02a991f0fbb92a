import {
  MAX_OBJECT_BYTES,
  MIN_OBJECT_BYTES,
  OBJECT_CONTENT_TYPE,
} from '@withal/common/cloud';
import type { Request } from 'express';
import type { FileHandle } from 'node:fs/promises';
import { HttpError } from './errors';

const assertWithinSizeLimit = (size: number) => {
  if (size > MAX_OBJECT_BYTES) {
    throw new HttpError(
      413,
      `body size (${size}) must be at most ${MAX_OBJECT_BYTES} bytes`,
    );
  }
};

/**
 * Validates the request body, writes it to file and returns its size in bytes.
 * Rejects when the connection closes before the body is complete.
 */
export const spoolUpload = async (
  request: Request,
  file: FileHandle,
): Promise<number> => {
  if (request.is(OBJECT_CONTENT_TYPE) === false) {
    throw new HttpError(415, `Content-Type must be ${OBJECT_CONTENT_TYPE}`);
  }
  assertWithinSizeLimit(Number(request.get('Content-Length') ?? 0));

  // A chunked body declares no length. Its excess is read and discarded:
  // leaving the loop would destroy the socket before the 413 is sent.
  let size = 0;
  for await (const data of request) {
    size += data.length;
    if (size <= MAX_OBJECT_BYTES) {
      await file.appendFile(data);
    }
  }

  assertWithinSizeLimit(size);
  if (size < MIN_OBJECT_BYTES) {
    throw new HttpError(
      400,
      `body size (${size}) must be at least ${MIN_OBJECT_BYTES} bytes`,
    );
  }
  return size;
};
