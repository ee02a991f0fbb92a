import type { RecordType } from '@withal/common/backup';
import type { RecordCounts } from '@withal/core/backup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../lib/quantities';
import { StatRow } from '../ui';

type RecordCountGridProps = { counts: RecordCounts };

export const RecordCountGrid = ({
  counts,
}: RecordCountGridProps): ReactElement => {
  const { t } = useTranslation();
  const createStat = (recordType: RecordType) => ({
    label: t(`backup.countLabels.${recordType}`, { count: counts[recordType] }),
    value: formatNumber(counts[recordType]),
  });
  const firstRowStats = [createStat('members'), createStat('groups')];
  if (counts.relationships > 0) firstRowStats.push(createStat('relationships'));
  return (
    <View className="gap-2">
      <StatRow stats={firstRowStats} />
      <StatRow stats={[createStat('sessions'), createStat('notes')]} />
    </View>
  );
};
