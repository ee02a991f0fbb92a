import { nativeDocumentPicker } from '@withal/test/native/mocks/documentPickerModule';
import { setPlatform } from '@withal/test/native/mocks/platform';
import { saveDocuments } from './saveDocuments';

const FILES = [
  { name: 'first.json', path: '/cache/first.json', size: 2 },
  { name: 'second.json', path: '/cache/second.json', size: 2 },
];

const { saveDocument, writeDocuments } = nativeDocumentPicker;

beforeEach(() => {
  saveDocument.mockReset().mockResolvedValue({ uri: 'content://target' });
  writeDocuments.mockReset().mockResolvedValue([{ error: null }]);
});

afterEach(() => jest.restoreAllMocks());

it('reports that the files were saved', async () => {
  expect(await saveDocuments(FILES)).toBe('saved');
});

it('copies all files through one dialog on iOS', async () => {
  await saveDocuments(FILES);

  expect(writeDocuments.mock.calls).toMatchObject([
    [
      {
        sourceUris: ['file:///cache/first.json', 'file:///cache/second.json'],
        copy: true,
      },
    ],
  ]);
});

it('opens one dialog per file on Android', async () => {
  setPlatform('android');

  await saveDocuments(FILES);

  expect(saveDocument.mock.calls).toMatchObject([
    [{ sourceUris: ['file:///cache/first.json'], fileName: 'first.json' }],
    [{ sourceUris: ['file:///cache/second.json'], fileName: 'second.json' }],
  ]);
});

it('reports a cancellation', async () => {
  writeDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await saveDocuments(FILES)).toBe('cancelled');
});

it('reports a cancellation of the second Android dialog', async () => {
  setPlatform('android');
  saveDocument
    .mockResolvedValueOnce({ uri: 'content://target' })
    .mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await saveDocuments(FILES)).toBe('cancelled');
});

it('rejects when a response has an error field', async () => {
  writeDocuments.mockResolvedValue([{ error: 'No output stream' }]);

  await expect(saveDocuments(FILES)).rejects.toThrow(
    'saveDocuments failed: No output stream',
  );
});
