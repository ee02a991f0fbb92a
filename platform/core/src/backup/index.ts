export { getTotalRecordCount, type Backup, type RecordCounts } from './backup';
export * from './export/exportBackup';
export * from './export/exportBackupBytes';
export * from './import/importBackup';
export type { ImportSummary } from './import/planMerge';
export * from './import/previewImport';
export type {
  BackupProblem,
  BackupProblemCode,
  ProblemReport,
} from './read/problems';
export * from './read/readBackup';
export {
  deletePartialSafetyCopies,
  deleteSafetyCopy,
  listSafetyCopies,
  readSafetyCopy,
  type SafetyCopy,
} from './safetyCopies';
