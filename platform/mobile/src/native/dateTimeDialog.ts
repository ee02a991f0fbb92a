import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import type { DateTimeRequest } from '../services';

const DIALOG_MODES = ['date', 'time'] as const;

type DialogOptions =
  | { mode: 'date'; value: Date; maximumDate: Date }
  | { mode: 'time'; value: Date; is24Hour: boolean };

const openSystemDialog = (options: DialogOptions): Promise<Date | null> =>
  new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });

/** Android has no combined dialog, so 'datetime' opens two in sequence. */
const requestDateTime = async (
  { mode, value, maximum }: DateTimeRequest,
  is24Hour: boolean,
): Promise<Date | null> => {
  const date = await openSystemDialog({
    mode: 'date',
    value: new Date(value),
    maximumDate: new Date(maximum),
  });
  if (date === null || mode === 'date') return date;
  return openSystemDialog({ mode: 'time', value: date, is24Hour });
};

const formatLocalMinute = (time: Date | number): string =>
  lightFormat(time, 'yyyy-MM-dd HH:mm');

/** Opens the Android dialogs. Resolves null when either is dismissed. */
export const openDateTimeDialog = async (
  request: DateTimeRequest,
  is24Hour: boolean,
): Promise<number | null> => {
  const selection = await requestDateTime(request, is24Hour);
  if (selection === null) return null;
  // The dialogs drop the seconds, and the UTC offset of a repeated DST hour.
  if (formatLocalMinute(selection) === formatLocalMinute(request.value)) {
    return request.value;
  }
  // The time dialog has no maximum.
  return Math.min(selection.getTime(), request.maximum);
};

export const dismissDateTimeDialog = (): void => {
  for (const mode of DIALOG_MODES) {
    // Rejects while the activity is stopped, and no dialog is visible then.
    DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
  }
};
