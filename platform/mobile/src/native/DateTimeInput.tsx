import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import type { DateTimeInputProps } from '../services';

/** The iOS picker. It follows the device's theme and 12- or 24-hour setting. */
export const DateTimeInput = ({
  mode,
  value,
  maximum,
  onChange,
}: DateTimeInputProps): ReactElement => (
  <NativeDateTimePicker
    // The calendar display is too large for a dialog on a small phone.
    display="spinner"
    style={{ alignSelf: 'center', maxWidth: '100%' }}
    mode={mode}
    value={new Date(value)}
    maximumDate={new Date(maximum)}
    onValueChange={(_event, date) => onChange(date.getTime())}
  />
);
