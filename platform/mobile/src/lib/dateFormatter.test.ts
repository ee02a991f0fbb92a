import '../i18n';
import { createDateFormatter } from './dateFormatter';

const TODAY_START = Date.parse('2027-01-08T00:00:00Z');

it.each([
  ['2027-01-08T23:59:00Z', 'Today'],
  ['2027-01-07T00:00:00Z', 'Yesterday'],
  ['2027-01-02T12:00:00Z', 'Saturday'],
  ['2027-01-01T12:00:00Z', 'Jan 1'],
  ['2026-12-31T12:00:00Z', 'Dec 31, 2026'],
])('formats the day of %s as %s', (time, expected) => {
  const { formatDay } = createDateFormatter(TODAY_START, false);

  expect(formatDay(Date.parse(time))).toBe(expected);
});

it.each([
  [false, '2:53\u00a0PM'],
  [true, '14:53'],
])(
  'formats a time with uses24HourClock %s as %s',
  (uses24HourClock, expected) => {
    const { formatTime } = createDateFormatter(TODAY_START, uses24HourClock);

    expect(formatTime(Date.parse('2027-01-08T14:53:00Z'))).toBe(expected);
  },
);
