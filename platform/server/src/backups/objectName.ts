export const getObjectName = (backupId: string): string =>
  `backups/${backupId}/latest.bin`;
