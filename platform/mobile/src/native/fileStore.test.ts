import { readFileSync } from 'node:fs';
import {
  deviceDirectories,
  listDeviceFiles,
  resetDeviceDirectories,
  writeDeviceFile,
} from '@withal/test/native/mocks/deviceDirectories';
import { backupExclusions } from '@withal/test/native/mocks/fileSystem';
import { createFileStore } from './fileStore';

jest.mock(
  'react-native-fs',
  () =>
    jest.requireActual('@withal/test/native/mocks/fileSystem').fileSystemMock,
);

const fileStore = createFileStore();
const { documents, caches } = deviceDirectories;
const filePath = `${documents}/file.bin`;

beforeEach(resetDeviceDirectories);

it('excludes the private directory from iOS backups', async () => {
  await fileStore.createDirectory(fileStore.privateDirectory);

  expect(backupExclusions).toContain(`${documents}/private`);
});

it("keeps other libraries' caches when cacheDirectory is deleted", async () => {
  writeDeviceFile(`${fileStore.cacheDirectory}/exports/backup.json`, '{}');
  writeDeviceFile(`${caches}/http-cache/entry`, 'cached');

  await fileStore.deletePath(fileStore.cacheDirectory);

  expect(listDeviceFiles()).toEqual([`${caches}/http-cache/entry`]);
});

it('reads back every byte value', async () => {
  const byteValues = Array.from({ length: 256 }, (_, index) => index);

  await fileStore.writeFile(filePath, Uint8Array.from(byteValues));

  expect([...(await fileStore.readFile(filePath))]).toEqual(byteValues);
});

it('writes only the range of a subarray', async () => {
  await fileStore.writeFile(filePath, Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

  expect([...readFileSync(filePath)]).toEqual([2, 3]);
});

it('appends to an existing file', async () => {
  writeDeviceFile(filePath, Uint8Array.of(1));

  await fileStore.appendFile(filePath, Uint8Array.of(2, 3));

  expect([...readFileSync(filePath)]).toEqual([1, 2, 3]);
});

it('rejects a failed write', async () => {
  const write = fileStore.writeFile(
    `${documents}/missing/file.bin`,
    Uint8Array.of(1),
  );

  await expect(write).rejects.toMatchObject({ code: 'ENOENT' });
});

it('moves a file', async () => {
  writeDeviceFile(filePath, 'abc');

  await fileStore.moveFile(filePath, `${documents}/moved.bin`);

  expect(listDeviceFiles()).toEqual([`${documents}/moved.bin`]);
});

it('lists the name, path and size of each entry', async () => {
  writeDeviceFile(filePath, 'abc');

  expect(await fileStore.listDirectory(documents)).toEqual([
    { name: 'file.bin', path: filePath, size: 3 },
  ]);
});

it('lists no entries for a missing directory', async () => {
  expect(await fileStore.listDirectory(`${documents}/missing`)).toEqual([]);
});

it('accepts the deletion of a missing path', async () => {
  await expect(fileStore.deletePath(filePath)).resolves.toBeUndefined();
});

it('percent-encodes a file URI', () => {
  expect(fileStore.getFileUri('/App Data/a.jpg')).toBe(
    'file:///App%20Data/a.jpg',
  );
});
