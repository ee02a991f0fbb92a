import { CloudError, type CloudErrorCode } from '@withal/core/cloud';

/** 'deviceFailure' is an error of the database, a file or the secure store. */
export type CloudFailure =
  Exclude<CloudErrorCode, 'cancelled'> | 'deviceFailure';

/** Returns null for a cancellation, which is not a failure. */
export const getCloudFailure = (error: unknown): CloudFailure | null => {
  if (!(error instanceof CloudError)) return 'deviceFailure';
  return error.code === 'cancelled' ? null : error.code;
};
