import type {
  FileStore,
  PhotoPicker,
  PhotoPickResult,
} from '@withal/core/services';
import { Platform } from 'react-native';
import * as fs from 'react-native-fs';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import { hasErrorCode } from './hasErrorCode';

const CROP_OPTIONS = {
  mediaType: 'photo',
  cropping: true,
  width: 512,
  height: 512,
  compressImageQuality: 0.8,
  includeBase64: true,
} as const;

// A quality below 1 makes the library re-encode the photo as JPEG.
const JPEG_CONVERSION_OPTIONS = {
  mediaType: 'photo',
  compressImageQuality: 0.95,
  compressImageMaxWidth: 2048,
  compressImageMaxHeight: 2048,
} as const;

const pickCroppedImage = async (): Promise<Image> => {
  if (Platform.OS === 'ios') return ImagePicker.openPicker(CROP_OPTIONS);
  // The Android cropper cannot decode HEIC or WebP.
  const { path } = await ImagePicker.openPicker(JPEG_CONVERSION_OPTIONS);
  return ImagePicker.openCropper({ ...CROP_OPTIONS, path });
};

const requestPhoto = async (): Promise<PhotoPickResult> => {
  try {
    const { data } = await pickCroppedImage();
    if (!data) throw new Error('the cropped image has no base64 data');
    return { status: 'picked', jpegBase64: data };
  } catch (error) {
    if (hasErrorCode(error, 'E_PICKER_CANCELLED')) {
      return { status: 'cancelled' };
    }
    if (hasErrorCode(error, 'E_NO_LIBRARY_PERMISSION')) {
      return { status: 'denied' };
    }
    throw error;
  }
};

/**
 * These hold full-size copies with their EXIF location. The library's clean()
 * covers only the first. The external directories exist only on Android, and
 * only while external storage is mounted.
 */
const listTemporaryDirectories = (): string[] => {
  const directories = [
    `${fs.TemporaryDirectoryPath}/react-native-image-crop-picker`,
  ];
  if (fs.ExternalDirectoryPath) {
    directories.push(`${fs.ExternalDirectoryPath}/Pictures`);
  }
  if (fs.ExternalCachesDirectoryPath) {
    directories.push(`${fs.ExternalCachesDirectoryPath}/temp`);
  }
  return directories;
};

export const createPhotoPicker = (fileStore: FileStore): PhotoPicker => {
  let isPicking = false;

  const deleteTemporaryFiles = async (): Promise<void> => {
    await Promise.all(
      listTemporaryDirectories().map((path) => fileStore.deletePath(path)),
    );
  };

  const pickPhoto = async (): Promise<PhotoPickResult> => {
    // A second native call would leave the first promise pending forever.
    if (isPicking) return { status: 'cancelled' };
    isPicking = true;
    try {
      return await requestPhoto();
    } finally {
      // A failed deletion must not discard the photo; the next pick retries it.
      await deleteTemporaryFiles().catch(() => undefined);
      isPicking = false;
    }
  };

  return { pickPhoto, deleteTemporaryFiles };
};
