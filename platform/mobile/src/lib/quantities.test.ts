import '../i18n';
import {
  formatDuration,
  formatFileSize,
  formatTotalDuration,
} from './quantities';

it.each([
  [-7_200_000, '0s'],
  [59_999, '59s'],
  [300_000, '5m'],
  [3_600_000, '1h'],
  [9_000_000, '2h 30m'],
  [86_400_000, '1d'],
  [273_600_000, '3d 4h'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it('formats a total of a day or more in hours', () => {
  expect(formatTotalDuration(1_412 * 3_600_000)).toBe('1,412h');
});

it.each([
  [10, '1\u00a0KB'],
  [80_271, '81\u00a0KB'],
  [1_240_000, '1.2\u00a0MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});
