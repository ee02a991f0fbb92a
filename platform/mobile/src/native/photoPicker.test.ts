import {
  deviceDirectories,
  listDeviceFiles,
  resetDeviceDirectories,
  writeDeviceFile,
} from '@withal/test/native/mocks/deviceDirectories';
import { fileSystemMock } from '@withal/test/native/mocks/fileSystem';
import { setPlatform } from '@withal/test/native/mocks/platform';
import ImagePicker from 'react-native-image-crop-picker';
import { createFileStore } from './fileStore';
import { createPhotoPicker } from './photoPicker';

jest.mock(
  'react-native-fs',
  () =>
    jest.requireActual('@withal/test/native/mocks/fileSystem').fileSystemMock,
);
jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  openCropper: jest.fn(),
}));

const IMAGE = {
  path: 'file:///Pictures/converted.jpg',
  data: '/9j/',
  mime: 'image/jpeg',
  size: 3,
  width: 512,
  height: 512,
};
const EXPECTED_CROP_OPTIONS = {
  mediaType: 'photo',
  cropping: true,
  width: 512,
  height: 512,
  compressImageQuality: 0.8,
  includeBase64: true,
};

const { openPicker, openCropper } = jest.mocked(ImagePicker);
const { temporary, externalFiles, externalCaches } = deviceDirectories;
const photoPicker = createPhotoPicker(createFileStore());

const writeLibraryFiles = () => {
  writeDeviceFile(`${temporary}/react-native-image-crop-picker/a.jpg`, 'photo');
  writeDeviceFile(`${externalFiles}/Pictures/b.jpg`, 'photo');
  writeDeviceFile(`${externalCaches}/temp/c.heic`, 'photo');
};

beforeEach(() => {
  resetDeviceDirectories();
  openPicker.mockReset().mockResolvedValue(IMAGE);
  openCropper.mockReset().mockResolvedValue(IMAGE);
});

afterEach(() => jest.restoreAllMocks());

it('crops inside the picker on iOS', async () => {
  await photoPicker.pickPhoto();

  expect(openPicker).toHaveBeenCalledWith(EXPECTED_CROP_OPTIONS);
  expect(openCropper).not.toHaveBeenCalled();
});

it('converts to JPEG before cropping on Android', async () => {
  setPlatform('android');

  await photoPicker.pickPhoto();

  expect(openPicker).toHaveBeenCalledWith({
    mediaType: 'photo',
    compressImageQuality: 0.95,
    compressImageMaxWidth: 2048,
    compressImageMaxHeight: 2048,
  });
  expect(openCropper).toHaveBeenCalledWith({
    ...EXPECTED_CROP_OPTIONS,
    path: 'file:///Pictures/converted.jpg',
  });
});

it('reports a cancelled Android cropper', async () => {
  setPlatform('android');
  openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

  expect(await photoPicker.pickPhoto()).toEqual({ status: 'cancelled' });
});

it('returns the cropped JPEG', async () => {
  expect(await photoPicker.pickPhoto()).toEqual({
    status: 'picked',
    jpegBase64: '/9j/',
  });
});

it.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
])('maps %s to %s', async (code, expectedStatus) => {
  openPicker.mockRejectedValue({ code });

  expect(await photoPicker.pickPhoto()).toEqual({ status: expectedStatus });
});

it.each([
  'E_NO_IMAGE_DATA_FOUND',
  'E_CANNOT_SAVE_IMAGE',
  'E_LOW_MEMORY_ERROR',
  'E_ACTIVITY_DOES_NOT_EXIST',
  'E_FAILED_TO_SHOW_PICKER',
])('rejects with %s', async (code) => {
  openPicker.mockRejectedValue({ code });

  await expect(photoPicker.pickPhoto()).rejects.toEqual({ code });
});

it('rejects an image without data', async () => {
  openPicker.mockResolvedValue({ ...IMAGE, data: null });

  await expect(photoPicker.pickPhoto()).rejects.toThrow('no base64 data');
});

it('ignores a second call while the picker is open', async () => {
  const results = await Promise.all([
    photoPicker.pickPhoto(),
    photoPicker.pickPhoto(),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['picked', 'cancelled']);
});

it('opens again after a failure', async () => {
  openPicker.mockRejectedValueOnce({ code: 'E_LOW_MEMORY_ERROR' });
  await photoPicker.pickPhoto().catch(() => undefined);

  expect(await photoPicker.pickPhoto()).toMatchObject({ status: 'picked' });
});

it("deletes the library's files after a pick", async () => {
  writeLibraryFiles();

  await photoPicker.pickPhoto();

  expect(listDeviceFiles()).toEqual([]);
});

it("deletes the library's files after a cancellation", async () => {
  writeLibraryFiles();
  openPicker.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

  await photoPicker.pickPhoto();

  expect(listDeviceFiles()).toEqual([]);
});

it('returns the photo when the deletion fails', async () => {
  writeLibraryFiles();
  jest.spyOn(fileSystemMock, 'unlink').mockRejectedValue(new Error('EACCES'));

  expect(await photoPicker.pickPhoto()).toMatchObject({ status: 'picked' });
});

it('skips the external directories when their paths are null', async () => {
  jest.replaceProperty(fileSystemMock, 'ExternalDirectoryPath', null);
  jest.replaceProperty(fileSystemMock, 'ExternalCachesDirectoryPath', null);
  const existsSpy = jest.spyOn(fileSystemMock, 'exists');

  await photoPicker.deleteTemporaryFiles();

  expect(existsSpy.mock.calls).toEqual([
    [`${temporary}/react-native-image-crop-picker`],
  ]);
});
