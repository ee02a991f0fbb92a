// Registers the native module of @react-native-documents/picker, on real files.
// Import it before the library.
import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type {
  KeepLocalCopyOptions,
  LocalCopyResponse,
} from '@react-native-documents/picker';
import { NativeModules, Platform } from 'react-native';
import { deviceDirectories, writeDeviceFile } from './deviceDirectories';

type SourceDocument = {
  name: string | null;
  content: string;
  /** Defaults to content.length. */
  reportedSize?: number | null;
};

const contentsByUri = new Map<string, string>();

/** Android returns a content URI; iOS a percent-encoded URI of a copy. */
const createDocumentUri = ({ name, content }: SourceDocument) => {
  if (Platform.OS === 'android') {
    const uri = `content://documents/${randomUUID()}`;
    contentsByUri.set(uri, content);
    return uri;
  }
  const path = `${deviceDirectories.temporary}/Inbox/${name}`;
  writeDeviceFile(path, content);
  return pathToFileURL(path).href;
};

/** iOS moves the source. Android copies it, and fails for an empty file. */
const copyDocument = (sourceUri: string, path: string): LocalCopyResponse => {
  if (Platform.OS === 'ios') {
    renameSync(fileURLToPath(sourceUri), path);
  } else {
    const content = contentsByUri.get(sourceUri) ?? '';
    writeDeviceFile(path, content);
    if (content === '') {
      return { status: 'error', sourceUri, copyError: 'No data was copied' };
    }
  }
  return { status: 'success', sourceUri, localUri: pathToFileURL(path).href };
};

export const nativeDocumentPicker = {
  pick: jest.fn(),
  keepLocalCopy: async ({ files }: KeepLocalCopyOptions) => {
    const directory = `${deviceDirectories.caches}/${randomUUID()}`;
    mkdirSync(directory);
    return files.map(({ uri, fileName }) =>
      copyDocument(uri, `${directory}/${fileName}`),
    );
  },
  /** Android's save dialog. */
  saveDocument: jest.fn(),
  /** Android's write after the dialog, and on iOS both steps. */
  writeDocuments: jest.fn(),
};

/** Sets the selection that the next pick returns. */
export const selectDocuments = (...documents: SourceDocument[]) => {
  nativeDocumentPicker.pick.mockResolvedValueOnce(
    documents.map(({ name, content, reportedSize = content.length }) => ({
      uri: createDocumentUri({ name, content }),
      name,
      size: reportedSize,
      type: 'application/octet-stream',
    })),
  );
};

NativeModules.RNDocumentPicker = nativeDocumentPicker;
