import type { PhotoPickResult } from '@withal/core/services';

/** pickPhoto resolves with `result`, which the test assigns. */
export const createFakePhotoPicker = () => {
  const picker = {
    result: { status: 'cancelled' } as
      PhotoPickResult | Promise<PhotoPickResult>,
    pickPhoto: async () => picker.result,
    deleteTemporaryFiles: async () => undefined,
  };
  return picker;
};
