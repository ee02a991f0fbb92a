import { expect, it } from 'vitest';
import { clipSessions } from '.';

it('clips an open session to the range start and to now', () => {
  const session = { memberId: 'a', startAt: 50, endAt: null };

  const segments = clipSessions([session], { startAt: 100, endAt: 200 }, 150);

  expect(segments).toEqual([{ memberId: 'a', startAt: 100, endAt: 150 }]);
});
