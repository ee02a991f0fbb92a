import { getTotalFrontTime, type MemberDetail } from '@withal/core/members';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClockValue } from '../../hooks';
import { formatNumber, formatTotalDuration } from '../../lib/quantities';
import { StatRow } from '../ui';

type MemberTotalsProps = { detail: MemberDetail };

export const MemberTotals = ({ detail }: MemberTotalsProps): ReactElement => {
  const { t } = useTranslation();
  const frontTime = useClockValue((now) =>
    formatTotalDuration(getTotalFrontTime(detail, now)),
  );
  return (
    <StatRow
      stats={[
        { label: t('members.detail.totalFront'), value: frontTime },
        {
          label: t('members.detail.sessions', { count: detail.sessionCount }),
          value: formatNumber(detail.sessionCount),
        },
        {
          label: t('members.detail.notes', { count: detail.noteCount }),
          value: formatNumber(detail.noteCount),
        },
      ]}
    />
  );
};
