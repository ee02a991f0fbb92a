export type BackupRoutes = {
  ExportBackup: undefined;
  SafetyCopies: undefined;
  ImportPreview: undefined;
};

export const BACKUP_SCREENS = {};
