import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { setPlatform } from '@withal/test/native/mocks/platform';
import { setTimeZone } from '@withal/test/support/timeZone';
import { createDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const REQUEST = {
  mode: 'datetime',
  value: Date.parse('2026-03-10T09:15:42Z'),
  maximum: Date.parse('2026-03-10T12:00:00Z'),
} as const;

const { open, dismiss } = jest.mocked(DateTimePickerAndroid);

const createAndroidPicker = (is24Hour = true) => {
  setPlatform('android');
  const picker = createDateTimePicker({ uses24HourClock: () => is24Hour });
  if (picker.presentation !== 'dialog') {
    throw new Error(`presentation (${picker.presentation}) must be dialog`);
  }
  return picker;
};

/** Like the native dialogs, keeps the other fields of value and drops seconds. */
const confirmNextDialog = (updateDate: (date: Date) => void) =>
  open.mockImplementationOnce(({ value, onValueChange }) => {
    const date = new Date(value);
    updateDate(date);
    date.setSeconds(0, 0);
    onValueChange?.(
      { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
      date,
    );
  });

const selectDay = (day: number) =>
  confirmNextDialog((date) => date.setDate(day));

const selectTime = (hours: number, minutes: number) =>
  confirmNextDialog((date) => date.setHours(hours, minutes));

const dismissNextDialog = () =>
  open.mockImplementationOnce(({ onDismiss }) => onDismiss?.());

afterEach(() => {
  open.mockReset();
  dismiss.mockReset();
  jest.restoreAllMocks();
});

it('presents an inline view on iOS', () => {
  const picker = createDateTimePicker({ uses24HourClock: () => true });

  expect(picker.presentation).toBe('inline');
});

describe('on Android', () => {
  it('combines the date dialog and the time dialog', async () => {
    selectDay(8);
    selectTime(22, 30);

    expect(await createAndroidPicker().openDialog(REQUEST)).toBe(
      Date.parse('2026-03-08T22:30:00Z'),
    );
  });

  it('opens no time dialog in date mode', async () => {
    selectDay(8);

    await createAndroidPicker().openDialog({ ...REQUEST, mode: 'date' });

    expect(open.mock.calls).toMatchObject([[{ mode: 'date' }]]);
  });

  it('limits the date dialog to the maximum', async () => {
    dismissNextDialog();

    await createAndroidPicker().openDialog(REQUEST);

    expect(open.mock.lastCall).toMatchObject([
      { maximumDate: new Date('2026-03-10T12:00:00Z') },
    ]);
  });

  it.each([true, false])(
    'opens the time dialog with is24Hour %s',
    async (is24Hour) => {
      selectDay(8);
      selectTime(22, 30);

      await createAndroidPicker(is24Hour).openDialog(REQUEST);

      expect(open.mock.lastCall).toMatchObject([{ mode: 'time', is24Hour }]);
    },
  );

  it('resolves null when the date dialog is dismissed', async () => {
    dismissNextDialog();

    expect(await createAndroidPicker().openDialog(REQUEST)).toBeNull();
  });

  it('resolves null when the time dialog is dismissed', async () => {
    selectDay(8);
    dismissNextDialog();

    expect(await createAndroidPicker().openDialog(REQUEST)).toBeNull();
  });

  it('keeps the seconds of an unchanged value', async () => {
    selectDay(10);
    selectTime(9, 15);

    expect(await createAndroidPicker().openDialog(REQUEST)).toBe(
      Date.parse('2026-03-10T09:15:42Z'),
    );
  });

  it('keeps the UTC offset of an unchanged value in a repeated hour', async () => {
    setTimeZone('America/New_York');
    const value = Date.parse('2025-11-02T01:10:00-05:00');
    selectDay(2);
    selectTime(1, 10);

    expect(await createAndroidPicker().openDialog({ ...REQUEST, value })).toBe(
      value,
    );
  });

  it('clamps a later time to the maximum', async () => {
    selectDay(10);
    selectTime(18, 0);

    expect(await createAndroidPicker().openDialog(REQUEST)).toBe(
      Date.parse('2026-03-10T12:00:00Z'),
    );
  });

  it('rejects when a dialog cannot open', async () => {
    open.mockImplementationOnce(({ onError }) =>
      onError?.(new Error('E_NO_ACTIVITY')),
    );

    await expect(createAndroidPicker().openDialog(REQUEST)).rejects.toThrow(
      'E_NO_ACTIVITY',
    );
  });

  it('dismisses both kinds of dialog', () => {
    dismiss.mockResolvedValue(true);

    createAndroidPicker().dismissDialog();

    expect(dismiss.mock.calls).toEqual([['date'], ['time']]);
  });
});
