import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import type { DateTimeInputProps } from '../../../platform/mobile/src/services';

const INPUTS = {
  date: { type: 'date', label: 'Date', pattern: 'yyyy-MM-dd' },
  datetime: {
    type: 'datetime-local',
    label: 'Date and time',
    pattern: "yyyy-MM-dd'T'HH:mm",
  },
};

export const DateTimeInput = ({
  mode,
  value,
  maximum,
  onChange,
}: DateTimeInputProps): ReactElement => {
  const { type, label, pattern } = INPUTS[mode];
  return (
    <input
      type={type}
      aria-label={label}
      className="date-time-input"
      defaultValue={format(value, pattern)}
      max={format(maximum, pattern)}
      onChange={({ target }) => {
        if (target.value !== '') onChange(parseISO(target.value).getTime());
      }}
    />
  );
};
