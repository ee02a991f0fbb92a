import type {
  BackupGroup,
  BackupMember,
  BackupNote,
  BackupProfile,
  BackupRelationship,
  BackupSession,
  RecordType,
} from '@withal/common/backup';
import type { Tables } from '../database';

export type BackupRecords = {
  members: BackupMember[];
  groups: BackupGroup[];
  relationships: BackupRelationship[];
  sessions: BackupSession[];
  notes: BackupNote[];
};

/** A validated backup: its ids are unique and its references resolve. */
export type Backup = BackupRecords & {
  exportedAt: number;
  profile: BackupProfile;
  /** Bytes, summed over the volumes. */
  size: number;
  /** Group links and note tags whose target is not in the backup. */
  droppedLinkCount: number;
  /** Empty unless the backup is a safety copy. */
  drafts: Tables['noteDrafts'][];
};

export type RecordCounts = Record<RecordType, number>;

type RecordLists = Record<RecordType, readonly unknown[]>;

export const getRecordCounts = (records: RecordLists): RecordCounts => ({
  members: records.members.length,
  groups: records.groups.length,
  relationships: records.relationships.length,
  sessions: records.sessions.length,
  notes: records.notes.length,
});

export const getTotalRecordCount = (records: RecordLists): number =>
  Object.values(getRecordCounts(records)).reduce((sum, count) => sum + count);

export const getTotalSize = (files: readonly { size: number }[]): number =>
  files.reduce((sum, { size }) => sum + size, 0);
