import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from 'i18next';

/** Every function takes epoch milliseconds and uses the local time zone. */
export type DateFormatter = {
  /** "9:29 AM" or "09:29". */
  formatTime: (time: number) => string;
  /** An axis label: "6 AM", "Noon" or "06:00". */
  formatHour: (time: number) => string;
  /** "Jan 2", with the year outside the current one. */
  formatDate: (time: number) => string;
  /** "Today", "Yesterday", "Tuesday" within a week, else formatDate. */
  formatDay: (time: number) => string;
  /** "Today, 12:20 PM". */
  formatDayAndTime: (time: number) => string;
  /** "January 2, 2027". */
  formatLongDate: (time: number) => string;
};

export const createDateFormatter = (
  todayStart: number,
  uses24HourClock: boolean,
): DateFormatter => {
  const formatTime = (time: number): string =>
    format(
      time,
      t(uses24HourClock ? 'time.patterns.time24' : 'time.patterns.time12'),
    );

  const formatDate = (time: number): string =>
    format(
      time,
      t(
        isSameYear(time, todayStart)
          ? 'time.patterns.date'
          : 'time.patterns.dateWithYear',
      ),
    );

  const formatDay = (time: number): string => {
    const daysAgo = differenceInCalendarDays(todayStart, time);
    if (daysAgo === 0) return t('time.today');
    if (daysAgo === 1) return t('time.yesterday');
    if (daysAgo > 1 && daysAgo < 7)
      return format(time, t('time.patterns.weekday'));
    return formatDate(time);
  };

  return {
    formatTime,
    formatDate,
    formatDay,
    formatHour: (time) => {
      if (uses24HourClock) return formatTime(time);
      if (new Date(time).getHours() === 12) return t('time.noon');
      return format(time, t('time.patterns.hour12'));
    },
    formatDayAndTime: (time) =>
      t('time.dayAndTime', { day: formatDay(time), time: formatTime(time) }),
    formatLongDate: (time) => format(time, t('time.patterns.longDate')),
  };
};
