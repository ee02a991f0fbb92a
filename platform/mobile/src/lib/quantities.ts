import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@withal/common';
import { t } from 'i18next';

const KILOBYTE = 1_000;
const MEGABYTE = 1_000_000;

const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });

/** "1,204" or "3.9". */
export const formatNumber = (value: number): string =>
  numberFormat.format(value);

/** The length of one session: "40s", "48m", "6h 12m" or "3d 4h". */
export const formatDuration = (durationMs: number): string => {
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (days > 0)
    return t(hours > 0 ? 'units.daysHours' : 'units.days', { days, hours });
  if (hours > 0)
    return t(minutes > 0 ? 'units.hoursMinutes' : 'units.hours', {
      hours,
      minutes,
    });
  if (minutes > 0) return t('units.minutes', { minutes });
  // An open session's duration is negative after the clock moved backwards.
  return t('units.seconds', {
    seconds: Math.max(0, Math.floor(durationMs / SECOND_MS)),
  });
};

/** A sum of sessions: whole hours from one day up, so that totals compare. */
export const formatTotalDuration = (durationMs: number): string =>
  durationMs < DAY_MS
    ? formatDuration(durationMs)
    : t('units.hours', {
        hours: formatNumber(Math.round(durationMs / HOUR_MS)),
      });

export const formatFileSize = (byteCount: number): string =>
  byteCount < MEGABYTE
    ? t('units.kilobytes', {
        size: formatNumber(Math.ceil(byteCount / KILOBYTE)),
      })
    : t('units.megabytes', { size: formatNumber(byteCount / MEGABYTE) });
