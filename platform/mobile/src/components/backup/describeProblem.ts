import type { BackupProblem } from '@withal/core/backup';
import { t } from 'i18next';
import { formatFileSize } from '../../lib/quantities';

const describeRecord = ({
  recordType,
  index = 0,
  recordName,
}: BackupProblem): string | null => {
  if (!recordType) return null;
  const record = t(`backup.problems.records.${recordType}`, {
    ordinalNumber: index + 1,
  });
  return recordName
    ? t('backup.problems.namedRecord', { record, name: recordName })
    : record;
};

const describeField = ({ field }: BackupProblem): string | null =>
  field ? t(`backup.problems.fields.${field}`, { defaultValue: field }) : null;

/** "Member 2 (Wren) · Colour". Empty when the problem concerns a whole file. */
export const describeProblemLocation = (problem: BackupProblem): string =>
  [describeRecord(problem), describeField(problem)]
    .filter((part) => part !== null)
    .join(t('backup.separator'));

export const describeProblemCause = ({
  code,
  limit = 0,
  volume,
}: BackupProblem): string =>
  t(`backup.problems.causes.${code}`, {
    maxLength: limit,
    maxSize: formatFileSize(limit),
    volumeIndex: volume?.index,
    volumeCount: volume?.count,
  });
