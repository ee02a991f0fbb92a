import type { Insights } from '@withal/core/insights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../lib/quantities';
import { EmptyState, StatRow } from '../ui';
import { InsightsIllustration } from './InsightsIllustration';

type NoFrontingFiguresProps = { insights: Insights };

/** Explains why there are no fronting figures, above the note totals. */
export const NoFrontingFigures = ({
  insights: { hasCompletedSession, noteCount, moodByDay },
}: NoFrontingFiguresProps): ReactElement => {
  const { t } = useTranslation();
  const reason = hasCompletedSession ? 'emptyRange' : 'notEnoughData';
  const moodDays = moodByDay.filter(({ averageMood }) => averageMood !== null);
  return (
    <>
      <EmptyState
        illustration={<InsightsIllustration />}
        title={t(`insights.${reason}.title`, { count: moodByDay.length })}
        message={t(`insights.${reason}.message`)}
      />
      {noteCount > 0 && (
        <StatRow
          stats={[
            {
              label: t('insights.stats.notes', { count: noteCount }),
              value: formatNumber(noteCount),
            },
            {
              label: t('insights.stats.moodDays', { count: moodDays.length }),
              value: formatNumber(moodDays.length),
            },
          ]}
        />
      )}
    </>
  );
};
