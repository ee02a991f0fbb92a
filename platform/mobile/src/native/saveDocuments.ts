import {
  errorCodes,
  saveDocuments as openSaveDialog,
} from '@react-native-documents/picker';
import type { FileEntry } from '@withal/core/services';
import { Platform } from 'react-native';
import { hasErrorCode } from './hasErrorCode';
import { convertPathToUri } from './paths';

const saveBatch = async (files: FileEntry[]): Promise<void> => {
  const responses = await openSaveDialog({
    sourceUris: files.map((file) => convertPathToUri(file.path)),
    // Android only.
    fileName: files[0]?.name,
    mimeType: 'application/json',
    // iOS moves the source files by default.
    copy: true,
  });
  for (const { error } of responses) {
    if (error) throw new Error(`saveDocuments failed: ${error}`);
  }
};

/** Resolves 'saved' only when every file was saved. */
export const saveDocuments = async (
  files: FileEntry[],
): Promise<'saved' | 'cancelled'> => {
  // The Android dialog saves one file at a time.
  const batches = Platform.OS === 'ios' ? [files] : files.map((file) => [file]);
  try {
    for (const batch of batches) await saveBatch(batch);
    return 'saved';
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) return 'cancelled';
    throw error;
  }
};
