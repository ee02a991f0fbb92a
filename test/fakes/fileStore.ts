import * as fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import type { FileStore } from '@withal/core/services';

/** A FileStore on the real file system, below containerDirectory. */
export const createFileStore = (containerDirectory: string): FileStore => ({
  privateDirectory: `${containerDirectory}/private`,
  cacheDirectory: `${containerDirectory}/cache`,
  createDirectory: async (path) => {
    fs.mkdirSync(path, { recursive: true });
  },
  listDirectory: async (directory) => {
    if (!fs.existsSync(directory)) return [];
    return fs.readdirSync(directory).map((name) => {
      const path = `${directory}/${name}`;
      return { name, path, size: fs.statSync(path).size };
    });
  },
  readFile: async (path) => {
    const { buffer, byteOffset, byteLength } = fs.readFileSync(path);
    return new Uint8Array(buffer, byteOffset, byteLength);
  },
  writeFile: async (path, bytes) => fs.writeFileSync(path, bytes),
  appendFile: async (path, bytes) => fs.appendFileSync(path, bytes),
  moveFile: async (sourcePath, destinationPath) => {
    // iOS rejects an existing destination.
    if (fs.existsSync(destinationPath)) {
      throw new Error(`destinationPath (${destinationPath}) already exists`);
    }
    fs.renameSync(sourcePath, destinationPath);
  },
  deletePath: async (path) => fs.rmSync(path, { recursive: true, force: true }),
  getFileUri: (path) => pathToFileURL(path).href,
});
