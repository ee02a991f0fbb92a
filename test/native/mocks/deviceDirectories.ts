import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const containerDirectory = createTemporaryDirectory();

/** The app's container, which the mocks of one test file share. */
export const deviceDirectories = {
  documents: `${containerDirectory}/Documents`,
  caches: `${containerDirectory}/Caches`,
  temporary: `${containerDirectory}/tmp`,
  externalFiles: `${containerDirectory}/external/files`,
  externalCaches: `${containerDirectory}/external/cache`,
};

export const resetDeviceDirectories = () => {
  for (const directory of Object.values(deviceDirectories)) {
    rmSync(directory, { recursive: true, force: true });
    mkdirSync(directory, { recursive: true });
  }
};

export const writeDeviceFile = (path: string, content: string | Uint8Array) => {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
};

export const listDeviceFiles = () =>
  readdirSync(containerDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
