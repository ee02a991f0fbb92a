import { setTimeZone } from '@withal/test/support/timeZone';
import { describe, expect, it } from 'vitest';
import { getDayRange, groupEntriesByDay } from '.';

describe('getDayRange', () => {
  it.each([
    [
      '23 hours',
      'America/New_York',
      '2027-03-14T00:00-05:00',
      '2027-03-15T00:00-04:00',
    ],
    [
      '25 hours',
      'America/New_York',
      '2026-11-01T00:00-04:00',
      '2026-11-02T00:00-05:00',
    ],
    [
      'no midnight',
      'America/Santiago',
      '2026-09-06T01:00-03:00',
      '2026-09-07T00:00-03:00',
    ],
    [
      'two midnights',
      'America/Havana',
      '2026-11-01T00:00-04:00',
      '2026-11-02T00:00-05:00',
    ],
  ])('covers a day with %s in %s', (_description, timeZone, start, end) => {
    setTimeZone(timeZone);

    expect(getDayRange(Date.parse(end) - 1)).toEqual({
      startAt: Date.parse(start),
      endAt: Date.parse(end),
    });
  });

  it('returns to midnight when offset from a day that starts at 01:00', () => {
    setTimeZone('America/Santiago');

    const { startAt } = getDayRange(Date.parse('2026-09-06T12:00-03:00'), -1);

    expect(startAt).toBe(Date.parse('2026-09-05T00:00-04:00'));
  });
});

describe('groupEntriesByDay', () => {
  it.each([
    ['America/Los_Angeles', '-08:00'],
    ['Pacific/Auckland', '+13:00'],
  ])('splits at local midnight in %s', (timeZone, offset) => {
    setTimeZone(timeZone);
    const parseTime = (time: string) => Date.parse(`${time}${offset}`);
    const entries = [
      '2027-03-10T00:30',
      '2027-03-10T00:00',
      '2027-03-09T23:59',
    ].map((time) => ({ at: parseTime(time) }));

    expect(groupEntriesByDay(entries)).toMatchObject([
      {
        range: { startAt: parseTime('2027-03-10T00:00') },
        entries: entries.slice(0, 2),
      },
      {
        range: { startAt: parseTime('2027-03-09T00:00') },
        entries: entries.slice(2),
      },
    ]);
  });
});
