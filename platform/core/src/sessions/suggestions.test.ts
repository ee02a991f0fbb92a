import {
  getHourInterval,
  getTimeAtHour,
} from '@withal/test/factories/sessions';
import { describe, expect, it } from 'vitest';
import { suggestEndAt, suggestOverlapCorrection } from './suggestions';

describe('suggestEndAt', () => {
  it.each([
    { startHour: 14, expectedHour: 15 },
    { startHour: 3, expectedHour: 15 },
    { startHour: 2, expectedHour: 3 },
  ])(
    'suggests hour $expectedHour at hour 15 for a start at hour $startHour',
    ({ startHour, expectedHour }) => {
      const endAt = suggestEndAt(getTimeAtHour(startHour), getTimeAtHour(15));

      expect(endAt).toBe(getTimeAtHour(expectedHour));
    },
  );
});

describe('suggestOverlapCorrection', () => {
  it.each([13, null])(
    'moves a start inside the other session to its end (endHour %s)',
    (endHour) => {
      const correction = suggestOverlapCorrection(
        getHourInterval(10, endHour),
        getHourInterval(9, 11),
        'endAt',
      );

      expect(correction).toEqual({ field: 'startAt', time: getTimeAtHour(11) });
    },
  );

  it.each([11, null])(
    'moves an end inside the other session to its start (other endHour %s)',
    (endHour) => {
      const correction = suggestOverlapCorrection(
        getHourInterval(8, 10),
        getHourInterval(9, endHour),
        'startAt',
      );

      expect(correction).toEqual({ field: 'endAt', time: getTimeAtHour(9) });
    },
  );

  it.each(['startAt', 'endAt'] as const)(
    'moves the preferred %s of a session that contains the other',
    (field) => {
      const correction = suggestOverlapCorrection(
        getHourInterval(8, 12),
        getHourInterval(9, 11),
        field,
      );

      expect(correction?.field).toBe(field);
    },
  );

  it('returns null when the other session contains the session', () => {
    const correction = suggestOverlapCorrection(
      getHourInterval(9, 11),
      getHourInterval(9, 11),
      'startAt',
    );

    expect(correction).toBeNull();
  });
});
