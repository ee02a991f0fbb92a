export type { ImportSource } from '../../stores/importStore';
export * from './ProgressView';
export * from './useBackupImport';
export * from './useImportPreview';
