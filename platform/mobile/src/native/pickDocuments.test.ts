import { readFileSync } from 'node:fs';
import {
  deviceDirectories,
  listDeviceFiles,
  resetDeviceDirectories,
  writeDeviceFile,
} from '@withal/test/native/mocks/deviceDirectories';
import {
  nativeDocumentPicker,
  selectDocuments,
} from '@withal/test/native/mocks/documentPickerModule';
import { setPlatform } from '@withal/test/native/mocks/platform';
import { createFileStore } from './fileStore';
import { pickDocuments } from './pickDocuments';

jest.mock(
  'react-native-fs',
  () =>
    jest.requireActual('@withal/test/native/mocks/fileSystem').fileSystemMock,
);

const FIRST_VOLUME = { name: 'sauvegarde été 1.json', content: '[1]' };
const SECOND_VOLUME = { name: 'sauvegarde été 2.json', content: '[22]' };

const fileStore = createFileStore();
const firstPath = `${fileStore.cacheDirectory}/picked/0.json`;
const secondPath = `${fileStore.cacheDirectory}/picked/1.json`;

beforeEach(resetDeviceDirectories);
afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => setPlatform(platform));

  it('returns each copy with its original name', async () => {
    selectDocuments(FIRST_VOLUME, SECOND_VOLUME);

    expect(await pickDocuments(fileStore)).toEqual({
      status: 'picked',
      files: [
        { name: 'sauvegarde été 1.json', path: firstPath, size: 3 },
        { name: 'sauvegarde été 2.json', path: secondPath, size: 4 },
      ],
    });
  });

  it('leaves no copy outside cacheDirectory', async () => {
    selectDocuments(FIRST_VOLUME, SECOND_VOLUME);

    await pickDocuments(fileStore);

    expect(listDeviceFiles()).toEqual([firstPath, secondPath]);
  });

  it('replaces the copies of the previous selection', async () => {
    selectDocuments(FIRST_VOLUME, SECOND_VOLUME);
    await pickDocuments(fileStore);
    selectDocuments({ name: 'other.json', content: '[333]' });

    await pickDocuments(fileStore);

    const contents = listDeviceFiles().map((path) =>
      readFileSync(path, 'utf8'),
    );
    expect(contents).toEqual(['[333]']);
  });

  it('refuses a reported size over 50 MB', async () => {
    selectDocuments({
      name: 'video.mp4',
      content: 'x',
      reportedSize: 50_000_001,
    });

    expect(await pickDocuments(fileStore)).toEqual({
      status: 'tooLarge',
      name: 'video.mp4',
      size: 50_000_001,
    });
  });

  it('leaves no copy of a refused selection', async () => {
    selectDocuments(FIRST_VOLUME, {
      ...SECOND_VOLUME,
      reportedSize: 50_000_001,
    });

    await pickDocuments(fileStore);

    expect(listDeviceFiles()).toEqual([]);
  });
});

it('offers every file type, for several files, in import mode', async () => {
  selectDocuments(FIRST_VOLUME);

  await pickDocuments(fileStore);

  expect(nativeDocumentPicker.pick).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mode: 'import',
      type: ['public.item'],
      allowMultiSelection: true,
    }),
  );
});

it('accepts a file of exactly 50 MB', async () => {
  selectDocuments({ name: 'full.json', content: ' '.repeat(50_000_000) });

  expect(await pickDocuments(fileStore)).toMatchObject({ status: 'picked' });
});

it("keeps other libraries' caches", async () => {
  const cachedPath = `${deviceDirectories.caches}/http-cache/entry`;
  writeDeviceFile(cachedPath, 'cached');
  selectDocuments(FIRST_VOLUME);

  await pickDocuments(fileStore);

  expect(listDeviceFiles()).toContain(cachedPath);
});

it('reports a cancellation', async () => {
  nativeDocumentPicker.pick.mockRejectedValueOnce({
    code: 'OPERATION_CANCELED',
  });

  expect(await pickDocuments(fileStore)).toEqual({ status: 'cancelled' });
});

it.each(['ASYNC_OP_IN_PROGRESS', 'NULL_PRESENTER'])(
  'rejects with %s',
  async (code) => {
    nativeDocumentPicker.pick.mockRejectedValueOnce({ code });

    await expect(pickDocuments(fileStore)).rejects.toEqual({ code });
  },
);

describe('with an Android document provider', () => {
  beforeEach(() => setPlatform('android'));

  it('accepts a file with no reported name or size', async () => {
    selectDocuments({ name: null, content: '{}', reportedSize: null });

    expect(await pickDocuments(fileStore)).toEqual({
      status: 'picked',
      files: [{ name: 'backup.json', path: firstPath, size: 2 }],
    });
  });

  it('refuses a file over 50 MB whose size was not reported', async () => {
    selectDocuments({
      name: 'video.mp4',
      content: 'x'.repeat(50_000_001),
      reportedSize: null,
    });

    expect(await pickDocuments(fileStore)).toEqual({
      status: 'tooLarge',
      name: 'video.mp4',
      size: 50_000_001,
    });
  });

  it('rejects when the copy resolves with an error status', async () => {
    selectDocuments({ name: 'empty.json', content: '' });

    await expect(pickDocuments(fileStore)).rejects.toThrow(
      'keepLocalCopy failed: No data was copied',
    );
  });

  it('leaves no copy after a failure', async () => {
    selectDocuments(FIRST_VOLUME, { name: 'empty.json', content: '' });

    await pickDocuments(fileStore).catch(() => undefined);

    expect(listDeviceFiles()).toEqual([]);
  });
});
