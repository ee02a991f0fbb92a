import { MOODS } from '@withal/common';
import type { DailyMood } from '@withal/core/insights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Line, Scatter } from 'victory-native';
import { useDateFormatter } from '../../hooks';
import { useTheme } from '../../theme';
import { MOOD_ICONS } from '../notes/moodIcons';
import { Icon } from '../ui';
import { Chart } from './Chart';
import type { PlotGeometry } from './ChartPlot';
import { EmptyInsightCard } from './EmptyInsightCard';
import { InsightCard } from './InsightCard';
import { useDayTicks } from './useDayTicks';

// In a longer range, full-size markers of adjacent days would overlap.
const MAX_FULL_SIZE_MARKER_COUNT = 30;

type MoodCardProps = { days: DailyMood[] };

export const MoodCard = ({ days }: MoodCardProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const { foreground, track } = useTheme().colors;
  const xTicks = useDayTicks(days);
  const title = t('insights.mood.title');
  const isDense = days.length > MAX_FULL_SIZE_MARKER_COUNT;

  if (days.every(({ averageMood }) => averageMood === null))
    return (
      <EmptyInsightCard title={title} message={t('insights.mood.empty')} />
    );

  const describeMood = ({ averageMood }: DailyMood): string => {
    const nearestMood = MOODS.find(
      (mood) => averageMood !== null && mood === Math.round(averageMood),
    );
    return t(nearestMood ? `notes.moods.${nearestMood}` : 'insights.mood.none');
  };

  const renderSeries = ({
    points,
    selectedPoints,
  }: PlotGeometry): ReactElement => (
    <>
      <Line
        points={points}
        connectMissingData
        curveType="monotoneX"
        color={track}
        strokeWidth={isDense ? 1 : 2}
      />
      <Scatter points={points} radius={isDense ? 2 : 3.5} color={foreground} />
      <Scatter points={selectedPoints} radius={5} color={foreground} />
    </>
  );

  return (
    <InsightCard title={title}>
      <Chart
        title={title}
        summary={t('insights.mood.summary')}
        columns={days.map((day) => ({
          label: formatDay(day.dayStartAt),
          value: day.averageMood,
          valueText: describeMood(day),
        }))}
        xTicks={xTicks}
        yTicks={MOODS}
        renderYTick={(mood) => (
          <Icon icon={MOOD_ICONS[mood]} size={16} token="muted-foreground" />
        )}
        renderSeries={renderSeries}
      />
    </InsightCard>
  );
};
