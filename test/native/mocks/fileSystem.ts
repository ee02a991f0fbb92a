// Replaces react-native-fs with real files. Where iOS and Android differ, it
// takes the stricter behaviour.
import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { deviceDirectories } from './deviceDirectories';

const assertBase64 = (encoding?: string) => {
  if (encoding !== 'base64') {
    throw new Error(`encoding (${encoding}) must be base64`);
  }
};

/** The directories for which mkdir received NSURLIsExcludedFromBackupKey. */
export const backupExclusions = new Set<string>();

export const fileSystemMock = {
  __esModule: true,
  DocumentDirectoryPath: deviceDirectories.documents,
  CachesDirectoryPath: deviceDirectories.caches,
  TemporaryDirectoryPath: deviceDirectories.temporary,
  ExternalDirectoryPath: deviceDirectories.externalFiles as string | null,
  ExternalCachesDirectoryPath: deviceDirectories.externalCaches as
    string | null,
  exists: async (path: string) => existsSync(path),
  stat: (path: string) => fs.stat(path),
  unlink: (path: string) => fs.rm(path, { recursive: true }),
  mkdir: async (
    path: string,
    options?: { NSURLIsExcludedFromBackupKey?: boolean },
  ) => {
    await fs.mkdir(path, { recursive: true });
    if (options?.NSURLIsExcludedFromBackupKey) backupExclusions.add(path);
  },
  readDir: async (directory: string) =>
    Promise.all(
      (await fs.readdir(directory)).map(async (name) => {
        const path = `${directory}/${name}`;
        const { size, mtime } = await fs.stat(path);
        return { name, path, size, mtime };
      }),
    ),
  readFile: async (path: string, encoding?: string) => {
    assertBase64(encoding);
    return fs.readFile(path, 'base64');
  },
  writeFile: async (path: string, content: string, encoding?: string) => {
    assertBase64(encoding);
    await fs.writeFile(path, content, 'base64');
  },
  appendFile: async (path: string, content: string, encoding?: string) => {
    assertBase64(encoding);
    await fs.appendFile(path, content, 'base64');
  },
  moveFile: async (sourcePath: string, destinationPath: string) => {
    if (existsSync(destinationPath)) {
      throw new Error(`destinationPath (${destinationPath}) already exists`);
    }
    await fs.rename(sourcePath, destinationPath);
  },
};
