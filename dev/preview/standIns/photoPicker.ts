import type { PhotoPicker } from '@withal/core/services';
import { getPreviewSetting } from '../previewSettings';
import { chooseFiles } from './chooseFiles';

const AVATAR_SIZE = 512;

const cropToJpegBase64 = async (file: File): Promise<string> => {
  const image = await createImageBitmap(file);
  const scale = AVATAR_SIZE / Math.min(image.width, image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  const canvas = Object.assign(document.createElement('canvas'), {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
  });
  canvas
    .getContext('2d')
    ?.drawImage(
      image,
      (AVATAR_SIZE - width) / 2,
      (AVATAR_SIZE - height) / 2,
      width,
      height,
    );
  return canvas.toDataURL('image/jpeg', 0.8).replace(/^.*,/, '');
};

export const photoPicker: PhotoPicker = {
  pickPhoto: async () => {
    if (getPreviewSetting('isPhotoAccessDenied')) return { status: 'denied' };
    const [file] = await chooseFiles({ accept: 'image/*' });
    if (!file) return { status: 'cancelled' };
    return { status: 'picked', jpegBase64: await cropToJpegBase64(file) };
  },
  deleteTemporaryFiles: async () => undefined,
};
