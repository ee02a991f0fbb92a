import type { RecordType } from '@withal/common/backup';

const MAX_LISTED_PROBLEMS = 20;

/** The codes that the schemas use as issue messages. */
export const SCHEMA_PROBLEM_CODES = [
  'newerVersion',
  'required',
  'tooLong',
  'invalidId',
  'invalidColor',
  'invalidTime',
  'missingTimeZone',
  'endNotAfterStart',
  'sameMember',
  'avatarNotJpeg',
  'avatarTooLarge',
] as const;

/** docs/backup-format.md gives the cause of each code. */
export type BackupProblemCode =
  | (typeof SCHEMA_PROBLEM_CODES)[number]
  | 'fileTooLarge'
  | 'notUtf8'
  | 'notJson'
  | 'damagedJson'
  | 'notBackup'
  | 'mixedBackups'
  | 'duplicateVolume'
  | 'missingVolume'
  | 'invalidValue'
  | 'duplicateId'
  | 'missingMember';

export type BackupProblem = {
  code: BackupProblemCode;
  fileName?: string;
  recordType?: RecordType | 'profile';
  /** The record's zero-based index in its array of that file. */
  index?: number;
  /** The record's name or title. It is the user's text: never log it. */
  recordName?: string;
  field?: string;
  /** Code points for tooLong; bytes for fileTooLarge and avatarTooLarge. */
  limit?: number;
  /** Set for missingVolume and duplicateVolume. index starts at 1. */
  volume?: { index: number; count: number };
};

export type ProblemListener = (problem: BackupProblem) => void;

export type ProblemReport = {
  problems: BackupProblem[];
  /** The number of further problems, which are not listed. */
  omittedCount: number;
};

export const addProblem = (
  report: ProblemReport,
  problem: BackupProblem,
): void => {
  if (report.problems.length < MAX_LISTED_PROBLEMS) {
    report.problems.push(problem);
  } else {
    report.omittedCount += 1;
  }
};
