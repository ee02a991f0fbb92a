import { RECORD_TYPES } from '@withal/common/backup';
import type { RecordCounts } from '@withal/core/backup';
import { t } from 'i18next';

/** "3 members, 1 group, 2 notes". Types without records are omitted. */
export const formatRecordCounts = (counts: RecordCounts): string => {
  const recordTypes = RECORD_TYPES.filter((type) => counts[type] > 0);
  if (recordTypes.length === 0) return t('backup.counts.none');
  return recordTypes
    .map((type) => t(`backup.counts.${type}`, { count: counts[type] }))
    .join(t('backup.counts.separator'));
};
