import type { PhotoPickResult } from '@withal/core/services';

/** pickPhoto resolves with `result`, which the test assigns. */
export const createFakePhotoPicker = () => {
  const picker = {
    result: { status: 'cancelled' } as
      PhotoPickResult | Promise<PhotoPickResult>,
    cleanupCount: 0,
    pickPhoto: async () => picker.result,
    deleteTemporaryFiles: async () => {
      picker.cleanupCount += 1;
    },
  };
  return picker;
};
