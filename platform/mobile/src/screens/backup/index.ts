import { ImportPreviewScreen } from './ImportPreviewScreen';

export type BackupRoutes = {
  ExportBackup: undefined;
  SafetyCopies: undefined;
  /** Opened by useImportPreview, which provides the source. */
  ImportPreview: undefined;
};

export const BACKUP_SCREENS = {
  ImportPreview: ImportPreviewScreen,
};
