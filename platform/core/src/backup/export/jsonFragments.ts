import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  RECORD_TYPES,
  type BackupFile,
  type RecordType,
} from '@withal/common/backup';
import { toFileProfile, toIsoTime } from './fileRecords';
import type { Snapshot } from './snapshot';

// A volume is a header, then a separator and records per batch, then a footer.
// openType names the array that the preceding text left open, if there is one.

const formatJson = (value: unknown, indentation: string): string =>
  JSON.stringify(value, null, 2).replaceAll('\n', `\n${indentation}`);

const formatProperty = (key: string, value: unknown): string =>
  `,\n  "${key}": ${formatJson(value, '  ')}`;

/** Closes openType, and writes the arrays that precede endIndex as empty. */
const closeArrays = (openType: RecordType | null, endIndex: number): string => {
  const startIndex = openType ? RECORD_TYPES.indexOf(openType) + 1 : 0;
  const emptyArrays = RECORD_TYPES.slice(startIndex, endIndex).map(
    (recordType) => formatProperty(recordType, []),
  );
  return (openType ? '\n  ]' : '') + emptyArrays.join('');
};

export const formatHeader = ({ exportedAt, profile }: Snapshot): string =>
  `{\n  "format": "${BACKUP_FORMAT}"` +
  formatProperty('version', BACKUP_VERSION) +
  formatProperty('exportedAt', toIsoTime(exportedAt)) +
  formatProperty('profile', toFileProfile(profile));

export const formatSeparator = (
  openType: RecordType | null,
  nextType: RecordType,
): string =>
  openType === nextType
    ? ','
    : `${closeArrays(openType, RECORD_TYPES.indexOf(nextType))},\n  "${nextType}": [`;

export const formatRecords = (records: object[]): string =>
  formatJson(records, '  ').slice('['.length, -'\n  ]'.length);

export const formatFooter = (
  openType: RecordType | null,
  volume: BackupFile['volume'],
): string =>
  closeArrays(openType, RECORD_TYPES.length) +
  (volume.count > 1 ? formatProperty('volume', volume) : '') +
  '\n}\n';
