import { ExportBackupScreen } from './ExportBackupScreen';
import { ImportPreviewScreen } from './ImportPreviewScreen';
import { SafetyCopiesScreen } from './SafetyCopiesScreen';

export type BackupRoutes = {
  ExportBackup: undefined;
  SafetyCopies: undefined;
  /** Opened by useImportPreview, which provides the source. */
  ImportPreview: undefined;
};

export const BACKUP_SCREENS = {
  ExportBackup: ExportBackupScreen,
  SafetyCopies: SafetyCopiesScreen,
  ImportPreview: ImportPreviewScreen,
};
