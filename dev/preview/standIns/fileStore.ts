import type { FileStore } from '@withal/core/services';
import { delMany, entries, set } from 'idb-keyval';

/** Keeps files in memory, and writes each change through to IndexedDB. */
export const createFileStore = async (): Promise<FileStore> => {
  const files = new Map(await entries<string, Blob>());
  const objectUrls = new WeakMap<Blob, string>();

  const getBlob = (path: string): Blob => {
    const blob = files.get(path);
    if (!blob) throw new Error(`path (${path}) does not exist`);
    return blob;
  };

  const storeBlob = async (
    path: string,
    parts: (Blob | Uint8Array)[],
  ): Promise<void> => {
    const blob = new Blob(parts as BlobPart[]);
    files.set(path, blob);
    await set(path, blob);
  };

  const listPathsBelow = (directory: string): string[] =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));

  const deletePath = async (path: string): Promise<void> => {
    const deletedPaths = [path, ...listPathsBelow(path)];
    for (const deletedPath of deletedPaths) files.delete(deletedPath);
    await delMany(deletedPaths);
  };

  return {
    privateDirectory: '/private',
    cacheDirectory: '/cache',
    // A directory exists only as the prefix of its files' paths.
    createDirectory: async () => undefined,
    listDirectory: async (directory) => {
      const names = listPathsBelow(directory).map((path) =>
        path.slice(directory.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)].map((name) => {
        const path = `${directory}/${name}`;
        return { name, path, size: files.get(path)?.size ?? 0 };
      });
    },
    readFile: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    writeFile: (path, bytes) => storeBlob(path, [bytes]),
    appendFile: (path, bytes) =>
      storeBlob(path, [files.get(path) ?? new Blob(), bytes]),
    moveFile: async (sourcePath, destinationPath) => {
      await storeBlob(destinationPath, [getBlob(sourcePath)]);
      await deletePath(sourcePath);
    },
    deletePath,
    getFileUri: (path) => {
      const blob = files.get(path) ?? new Blob();
      const url = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, url);
      return url;
    },
  };
};
