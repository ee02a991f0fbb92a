import type { SessionTimes } from '@withal/core/sessions';
import { isSameDay } from 'date-fns/isSameDay';
import { t } from 'i18next';
import type { DateFormatter } from '../../lib/dateFormatter';

const formatEnd = (
  { startAt, endAt }: SessionTimes,
  { formatDayAndTime, formatTime }: DateFormatter,
): string => {
  if (endAt === null) return t('sessions.now');
  return isSameDay(startAt, endAt)
    ? formatTime(endAt)
    : formatDayAndTime(endAt);
};

/** "8:05 AM – 1:40 PM" or "9:29 AM – now". An end on a later day names that day. */
export const formatSessionTimes = (
  session: SessionTimes,
  formatter: DateFormatter,
): string =>
  t('sessions.timeRange', {
    start: formatter.formatTime(session.startAt),
    end: formatEnd(session, formatter),
  });

/** "Yesterday, 8:05 AM – 1:40 PM". */
export const formatSessionDayAndTimes = (
  session: SessionTimes,
  formatter: DateFormatter,
): string =>
  t('sessions.timeRange', {
    start: formatter.formatDayAndTime(session.startAt),
    end: formatEnd(session, formatter),
  });
