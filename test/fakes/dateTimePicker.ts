import type { DateTimeRequest } from '../../platform/mobile/src/services';

/** openDialog resolves with `result`, which the test assigns. */
export const createFakeDateTimePicker = () => {
  const picker = {
    presentation: 'dialog' as const,
    result: null as number | null,
    lastRequest: null as DateTimeRequest | null,
    dismissalCount: 0,
    openDialog: async (request: DateTimeRequest) => {
      picker.lastRequest = request;
      return picker.result;
    },
    dismissDialog: () => {
      picker.dismissalCount += 1;
    },
  };
  return picker;
};
