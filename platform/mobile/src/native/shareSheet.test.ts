import { setPlatform } from '@withal/test/native/mocks/platform';
import { nativeShare } from '@withal/test/native/mocks/shareModule';
import { createShareSheet } from './shareSheet';

const FIRST_FILE = { name: 'first.json', path: '/cache/first.json', size: 2 };
const SECOND_FILE = {
  name: 'second.json',
  path: '/cache/second.json',
  size: 2,
};

const shareSheet = createShareSheet();

beforeEach(() => {
  nativeShare.open.mockReset().mockResolvedValue({ success: true });
});

afterEach(() => jest.restoreAllMocks());

it('shares one file as a single JSON attachment on Android', async () => {
  setPlatform('android');

  await shareSheet.shareFiles([FIRST_FILE]);

  expect(nativeShare.open).toHaveBeenCalledWith({
    url: 'file:///cache/first.json',
    type: 'application/json',
    failOnCancel: false,
  });
});

it('shares several files in one sheet', async () => {
  await shareSheet.shareFiles([FIRST_FILE, SECOND_FILE]);

  expect(nativeShare.open.mock.calls).toMatchObject([
    [{ urls: ['file:///cache/first.json', 'file:///cache/second.json'] }],
  ]);
});

it('resolves when the sheet is dismissed', async () => {
  nativeShare.open.mockResolvedValue({ success: false });

  await expect(shareSheet.shareFiles([FIRST_FILE])).resolves.toBeUndefined();
});

it('rejects when the sheet cannot open', async () => {
  nativeShare.open.mockRejectedValue(new Error('not_available'));

  await expect(shareSheet.shareFiles([FIRST_FILE])).rejects.toThrow(
    'not_available',
  );
});
