import type { RecordType } from '@withal/common/backup';
import type { RecordCounts } from '@withal/core/backup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../lib/quantities';
import { StatRow, Text } from '../ui';

type RecordCountGridProps = { counts: RecordCounts };

export const RecordCountGrid = ({
  counts,
}: RecordCountGridProps): ReactElement => {
  const { t } = useTranslation();
  const createStat = (recordType: Exclude<RecordType, 'relationships'>) => ({
    label: t(`backup.countLabels.${recordType}`, { count: counts[recordType] }),
    value: formatNumber(counts[recordType]),
  });
  return (
    <View className="gap-2">
      <StatRow stats={[createStat('members'), createStat('groups')]} />
      <StatRow stats={[createStat('sessions'), createStat('notes')]} />
      {counts.relationships > 0 && (
        <Text variant="caption" className="px-1">
          {t('backup.countLabels.relationships', {
            count: counts.relationships,
          })}
        </Text>
      )}
    </View>
  );
};
