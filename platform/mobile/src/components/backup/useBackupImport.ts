import { MAX_BACKUP_BYTES } from '@withal/common';
import { readBackupFiles } from '@withal/core/backup';
import type { FileEntry, FileStore } from '@withal/core/services';
import { t } from 'i18next';
import { useMutation, useServices } from '../../hooks';
import { showDialog } from '../../lib/dialogs';
import type { ImportSource } from '../../stores/importStore';
import { useImportPreview } from './useImportPreview';

const createFileSource = (
  fileStore: FileStore,
  files: FileEntry[],
): ImportSource => ({
  isPickedFile: true,
  readBackup: async (options) => {
    try {
      return await readBackupFiles(fileStore, files, options);
    } finally {
      // Failures are ignored: every launch empties the cache directory.
      await Promise.allSettled(
        files.map(({ path }) => fileStore.deletePath(path)),
      );
    }
  },
});

const createOversizedFileSource = (fileName: string): ImportSource => ({
  isPickedFile: true,
  readBackup: async () => ({
    status: 'invalid',
    problems: [{ code: 'fileTooLarge', fileName, limit: MAX_BACKUP_BYTES }],
    omittedCount: 0,
  }),
});

const showPickerFailure = (): void =>
  void showDialog({
    title: t('backup.pickerFailed.title'),
    message: t('backup.pickerFailed.message'),
    actions: [],
    cancelLabel: t('common.close'),
  });

/** Returns a function that opens the file picker, then Import preview. */
export const useBackupImport = (): (() => void) => {
  const { documentPicker } = useServices();
  const openImportPreview = useImportPreview();
  const [pickBackup] = useMutation(
    async ({ fileStore }) => {
      const selection = await documentPicker.pickDocuments();
      if (selection.status === 'cancelled') return;
      openImportPreview(
        selection.status === 'tooLarge'
          ? createOversizedFileSource(selection.name)
          : createFileSource(fileStore, selection.files),
      );
    },
    { onError: showPickerFailure },
  );
  return () => void pickBackup();
};
