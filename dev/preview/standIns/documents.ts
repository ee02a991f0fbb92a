import { MAX_BACKUP_BYTES } from '@withal/common';
import type { FileEntry, FileStore } from '@withal/core/services';
import type {
  DocumentPicker,
  ShareSheet,
} from '../../../platform/mobile/src/services';
import { chooseFiles } from './chooseFiles';

const downloadFiles = (fileStore: FileStore, files: FileEntry[]): void => {
  for (const { name, path } of files) {
    Object.assign(document.createElement('a'), {
      download: name,
      href: fileStore.getFileUri(path),
    }).click();
  }
};

const copyToCache = async (
  fileStore: FileStore,
  file: File,
): Promise<FileEntry> => {
  const path = `${fileStore.cacheDirectory}/picked/${file.name}`;
  await fileStore.writeFile(path, new Uint8Array(await file.arrayBuffer()));
  return { name: file.name, path, size: file.size };
};

export const createDocumentPicker = (fileStore: FileStore): DocumentPicker => ({
  pickDocuments: async () => {
    const files = await chooseFiles({ multiple: true });
    if (files.length === 0) return { status: 'cancelled' };
    const oversized = files.find(({ size }) => size > MAX_BACKUP_BYTES);
    if (oversized)
      return { status: 'tooLarge', name: oversized.name, size: oversized.size };
    return {
      status: 'picked',
      files: await Promise.all(
        files.map((file) => copyToCache(fileStore, file)),
      ),
    };
  },
  saveDocuments: async (files) => {
    downloadFiles(fileStore, files);
    return 'saved';
  },
});

export const createShareSheet = (fileStore: FileStore): ShareSheet => ({
  shareFiles: async (files) => downloadFiles(fileStore, files),
});
