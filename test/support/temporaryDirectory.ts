import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories: string[] = [];

export const createTemporaryDirectory = () => {
  const directory = mkdtempSync(join(tmpdir(), 'withal-test-'));
  directories.push(directory);
  return directory;
};

export const deleteTemporaryDirectories = () => {
  for (const directory of directories.splice(0)) {
    rmSync(directory, { recursive: true, force: true });
  }
};
