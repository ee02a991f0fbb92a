import { t } from 'i18next';
import type { ReactElement } from 'react';
import { formatNumber } from '../../lib/quantities';
import { StatRow } from '../ui';
import { NoFrontingFigures } from './NoFrontingFigures';
import { RankingCard } from './RankingCard';
import { SwitchesCard } from './SwitchesCard';
import { TimeOfDayCard } from './TimeOfDayCard';
import type { InsightsData } from './useInsights';

const MIN_DISPLAYED_AVERAGE = 0.1;

/** A positive average is never rounded to 0. */
const formatAverage = (average: number): string =>
  average > 0 && average < MIN_DISPLAYED_AVERAGE
    ? t('insights.stats.lessThan', {
        value: formatNumber(MIN_DISPLAYED_AVERAGE),
      })
    : formatNumber(average);

export const FrontingFigures = ({
  insights,
  rankings,
}: InsightsData): ReactElement => {
  const { switchCount, averageSwitchesPerDay, noteCount } = insights;
  const isRangeEmpty = switchCount === 0 && insights.frontTimes.length === 0;

  if (!insights.hasCompletedSession || isRangeEmpty)
    return <NoFrontingFigures insights={insights} />;
  return (
    <>
      <StatRow
        stats={[
          {
            label: t('insights.stats.switches', { count: switchCount }),
            value: formatNumber(switchCount),
          },
          {
            label: t('insights.stats.switchesPerDay'),
            value: formatAverage(averageSwitchesPerDay),
          },
          {
            label: t('insights.stats.notes', { count: noteCount }),
            value: formatNumber(noteCount),
          },
        ]}
      />
      <RankingCard rankingName="frontTimes" entries={rankings.frontTimes} />
      <SwitchesCard
        days={insights.switchesByDay}
        briefSessionCount={insights.briefSessionCount}
      />
      {switchCount > 0 && (
        <TimeOfDayCard switchCounts={insights.switchCountsByHour} />
      )}
      <RankingCard rankingName="coFrontPairs" entries={rankings.coFrontPairs} />
    </>
  );
};
