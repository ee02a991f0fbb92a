import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bar } from 'victory-native';
import { useDateFormatter, useLayoutMetrics } from '../../hooks';
import { useTheme } from '../../theme';
import { Chart } from './Chart';
import { getCountTicks } from './chartAxes';
import { InsightCard } from './InsightCard';

const TICK_HOURS = [0, 6, 12, 18, 24];
const COMPACT_TICK_HOURS = [0, 12, 24];
const BAR_CORNERS = { topLeft: 4, topRight: 4 };

/** Uses a fixed date, since an hour of today may be skipped by daylight saving. */
const getTimeAtHour = (hour: number): number =>
  new Date(2001, 0, 1, hour).getTime();

type TimeOfDayCardProps = {
  /** Indexed by local hour. */
  switchCounts: number[];
};

export const TimeOfDayCard = ({
  switchCounts,
}: TimeOfDayCardProps): ReactElement => {
  const { t } = useTranslation();
  const { formatHour } = useDateFormatter();
  const { isCompact } = useLayoutMetrics();
  const { colors } = useTheme();
  const title = t('insights.timeOfDay.title');
  const maxCount = Math.max(...switchCounts);
  const peakHour = switchCounts.indexOf(maxCount);
  const isPeakTied = switchCounts.lastIndexOf(maxCount) !== peakHour;

  const formatHourRange = (hour: number): string =>
    t('insights.timeOfDay.hourRange', {
      start: formatHour(getTimeAtHour(hour)),
      end: formatHour(getTimeAtHour(hour + 1)),
    });

  return (
    <InsightCard title={title}>
      <Chart
        title={title}
        summary={
          isPeakTied
            ? t('insights.timeOfDay.tiedSummary')
            : t('insights.timeOfDay.summary', {
                hourRange: formatHourRange(peakHour),
              })
        }
        columns={switchCounts.map((count, hour) => ({
          label: formatHourRange(hour),
          value: count,
          valueText: t('insights.switches.count', { count }),
        }))}
        xTicks={(isCompact ? COMPACT_TICK_HOURS : TICK_HOURS).map((hour) => ({
          label: formatHour(getTimeAtHour(hour)),
          fraction: hour / switchCounts.length,
        }))}
        yTicks={getCountTicks(maxCount)}
        renderSeries={({ points, chartBounds }) => (
          <Bar
            points={points}
            chartBounds={chartBounds}
            innerPadding={0.42}
            roundedCorners={BAR_CORNERS}
            color={colors.foreground}
          />
        )}
      />
    </InsightCard>
  );
};
