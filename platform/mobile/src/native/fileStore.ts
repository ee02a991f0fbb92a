import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { FileStore } from '@withal/core/services';
import * as fs from 'react-native-fs';
import { convertPathToUri, PRIVATE_DIRECTORY_NAME } from './paths';

/**
 * Contents are passed as base64 only. The library's 'utf8' mode converts in
 * JavaScript and needs seconds for a backup of a few megabytes.
 */
export const createFileStore = (): FileStore => ({
  privateDirectory: `${fs.DocumentDirectoryPath}/${PRIVATE_DIRECTORY_NAME}`,
  // A subdirectory, because the OS and other libraries also write to Caches.
  cacheDirectory: `${fs.CachesDirectoryPath}/withal`,
  // On Android, data_extraction_rules.xml provides the backup exclusion.
  createDirectory: (path) =>
    fs.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  listDirectory: async (directory) => {
    if (!(await fs.exists(directory))) return [];
    const entries = await fs.readDir(directory);
    return entries.map(({ name, path, size }) => ({ name, path, size }));
  },
  readFile: async (path) => fromBase64(await fs.readFile(path, 'base64')),
  writeFile: (path, bytes) => fs.writeFile(path, toBase64(bytes), 'base64'),
  appendFile: (path, bytes) => fs.appendFile(path, toBase64(bytes), 'base64'),
  moveFile: (sourcePath, destinationPath) =>
    fs.moveFile(sourcePath, destinationPath),
  deletePath: async (path) => {
    if (await fs.exists(path)) await fs.unlink(path);
  },
  getFileUri: convertPathToUri,
});
