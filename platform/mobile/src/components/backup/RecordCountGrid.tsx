import type { RecordType } from '@withal/common/backup';
import type { RecordCounts } from '@withal/core/backup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { formatNumber } from '../../lib/quantities';
import { StatRow } from '../ui';

type RecordCountGridProps = { counts: RecordCounts };

export const RecordCountGrid = ({
  counts,
}: RecordCountGridProps): ReactElement => {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutMetrics();
  const createStat = (recordType: RecordType) => ({
    label: t(`backup.countLabels.${recordType}`, { count: counts[recordType] }),
    value: formatNumber(counts[recordType]),
  });

  // StatRow sizes its cards by content, which would misalign the two rows.
  const renderPair = (left: RecordType, right: RecordType): ReactElement =>
    isLargeText ? (
      <StatRow stats={[createStat(left), createStat(right)]} />
    ) : (
      <View className="flex-row gap-2">
        {[left, right].map((recordType) => (
          <View key={recordType} className="flex-1">
            <StatRow stats={[createStat(recordType)]} />
          </View>
        ))}
      </View>
    );

  return (
    <View className="gap-2">
      {counts.relationships > 0 ? (
        <StatRow
          stats={[
            createStat('members'),
            createStat('groups'),
            createStat('relationships'),
          ]}
        />
      ) : (
        renderPair('members', 'groups')
      )}
      {renderPair('sessions', 'notes')}
    </View>
  );
};
