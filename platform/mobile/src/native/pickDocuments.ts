import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { MAX_BACKUP_BYTES } from '@withal/common';
import type { FileEntry, FileStore } from '@withal/core/services';
import { Platform } from 'react-native';
import * as fs from 'react-native-fs';
import type { DocumentPickResult } from '../services';
import { hasErrorCode } from './hasErrorCode';
import { convertUriToPath } from './paths';

const COPY_FILE_NAME = 'backup.json';
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

type PickedDocument = { uri: string; name: string; size: number };

/** An Android document provider may report no name and no size. */
const normalizeDocument = ({
  uri,
  name,
  size,
}: DocumentPickerResponse): PickedDocument => ({
  uri,
  name: name ?? COPY_FILE_NAME,
  size: size ?? 0,
});

/** Resolves an empty list when the user cancels. */
const requestDocuments = async (): Promise<PickedDocument[]> => {
  try {
    const responses = await pick({
      mode: 'import',
      // Some Android providers report JSON as application/octet-stream.
      type: types.allFiles,
      allowMultiSelection: true,
    });
    return responses.map(normalizeDocument);
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) return [];
    throw error;
  }
};

/** Copies into a new directory of Caches, which the library names by UUID. */
const copyDocument = async (picked: PickedDocument): Promise<FileEntry> => {
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = convertUriToPath(copy.localUri);
  const { size } = await fs.stat(path);
  return { name: picked.name, path, size };
};

/** Replaces the files of the previous selection. */
const moveToCacheDirectory = async (
  fileStore: FileStore,
  copies: FileEntry[],
): Promise<FileEntry[]> => {
  const directory = `${fileStore.cacheDirectory}/picked`;
  await fileStore.deletePath(directory);
  await fileStore.createDirectory(directory);
  return Promise.all(
    copies.map(async (copy, index) => {
      const path = `${directory}/${index}.json`;
      await fileStore.moveFile(copy.path, path);
      return { ...copy, path };
    }),
  );
};

const importDocuments = async (
  fileStore: FileStore,
  documents: PickedDocument[],
): Promise<DocumentPickResult> => {
  for (const { name, size } of documents) {
    if (size > MAX_BACKUP_BYTES) return { status: 'tooLarge', name, size };
  }
  const copies: FileEntry[] = [];
  for (const picked of documents) {
    const copy = await copyDocument(picked);
    // The reported size can be missing or wrong.
    if (copy.size > MAX_BACKUP_BYTES) {
      return { status: 'tooLarge', name: copy.name, size: copy.size };
    }
    copies.push(copy);
  }
  const files = await moveToCacheDirectory(fileStore, copies);
  return { status: 'picked', files };
};

const deleteIntermediateCopies = async (
  fileStore: FileStore,
  documents: PickedDocument[],
): Promise<void> => {
  // A failed keepLocalCopy can leave a partial file and does not report where.
  for (const entry of await fileStore.listDirectory(fs.CachesDirectoryPath)) {
    if (UUID_PATTERN.test(entry.name)) await fileStore.deletePath(entry.path);
  }
  // On iOS each uri is a temporary copy. On Android it is the user's original.
  if (Platform.OS === 'ios') {
    for (const { uri } of documents) {
      await fileStore.deletePath(convertUriToPath(uri));
    }
  }
};

export const pickDocuments = async (
  fileStore: FileStore,
): Promise<DocumentPickResult> => {
  const documents = await requestDocuments();
  if (documents.length === 0) return { status: 'cancelled' };
  try {
    return await importDocuments(fileStore, documents);
  } finally {
    await deleteIntermediateCopies(fileStore, documents);
  }
};
