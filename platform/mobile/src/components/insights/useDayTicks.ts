import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { useLayoutMetrics } from '../../hooks';
import type { XAxisTick } from './chartAxes';

const DAYS_PER_WEEK = 7;

/** Labels every day of a week, or the first, middle and last of a longer range. */
export const useDayTicks = (days: { dayStartAt: number }[]): XAxisTick[] => {
  const { t } = useTranslation();
  const { isCompact } = useLayoutMetrics();

  if (days.length <= DAYS_PER_WEEK) {
    const pattern = t(
      isCompact
        ? 'insights.chart.compactWeekdayPattern'
        : 'insights.chart.weekdayPattern',
    );
    return days.map(({ dayStartAt }, index) => ({
      label: format(dayStartAt, pattern),
      fraction: (index + 0.5) / days.length,
    }));
  }

  const dateTicks = [0, 0.5].flatMap((fraction) => {
    const day = days[Math.floor(fraction * (days.length - 1))];
    if (!day) return [];
    return { label: format(day.dayStartAt, t('time.patterns.date')), fraction };
  });
  return [...dateTicks, { label: t('time.today'), fraction: 1 }];
};
