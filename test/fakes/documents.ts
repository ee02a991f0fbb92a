import type { FileEntry, FileStore } from '@withal/core/services';
import type { DocumentPickResult } from '../../platform/mobile/src/services';

type Document = { name: string; bytes: Uint8Array };

const readDocuments = (fileStore: FileStore, files: FileEntry[]) =>
  Promise.all(
    files.map(async ({ name, path }) => ({
      name,
      bytes: await fileStore.readFile(path),
    })),
  );

/** pickDocuments returns `selection`: documents to copy, or a complete result. */
export const createFakeDocumentPicker = (fileStore: FileStore) => {
  const copyToCache = async ({ name, bytes }: Document, index: number) => {
    const path = `${fileStore.cacheDirectory}/picked-${index}.json`;
    await fileStore.createDirectory(fileStore.cacheDirectory);
    await fileStore.writeFile(path, bytes);
    return { name, path, size: bytes.length };
  };

  const picker = {
    selection: { status: 'cancelled' } as Document[] | DocumentPickResult,
    savedDocuments: [] as Document[],
    pickDocuments: async (): Promise<DocumentPickResult> =>
      Array.isArray(picker.selection)
        ? {
            status: 'picked',
            files: await Promise.all(picker.selection.map(copyToCache)),
          }
        : picker.selection,
    saveDocuments: async (files: FileEntry[]) => {
      picker.savedDocuments = await readDocuments(fileStore, files);
      return 'saved' as const;
    },
  };
  return picker;
};

export const createFakeShareSheet = (fileStore: FileStore) => {
  const shareSheet = {
    sharedDocuments: [] as Document[],
    shareFiles: async (files: FileEntry[]) => {
      shareSheet.sharedDocuments = await readDocuments(fileStore, files);
    },
  };
  return shareSheet;
};
