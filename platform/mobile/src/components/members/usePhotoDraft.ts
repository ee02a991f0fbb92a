import { resolveAvatarPath, type PhotoChange } from '@withal/core/members';
import { t } from 'i18next';
import { useState } from 'react';
import { useMutation, useServices } from '../../hooks';
import { showToast } from '../../lib/toasts';

export type PhotoDraft = {
  change: PhotoChange;
  /** The photo that the member has once `change` is saved. */
  imageUri: string | null;
  isPicking: boolean;
  isAccessDenied: boolean;
  pickPhoto: () => void;
  removePhoto: () => void;
};

const showPickFailure = (): void =>
  showToast({ message: t('members.photo.failed'), isError: true });

/** Holds the editor's photo in memory, so that discarding it leaves no file. */
export const usePhotoDraft = (avatarPath: string | null): PhotoDraft => {
  const { fileStore, photoPicker } = useServices();
  const [change, setChange] = useState<PhotoChange>({ type: 'keep' });
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  const [pickPhoto, isPicking] = useMutation(
    async () => {
      const result = await photoPicker.pickPhoto();
      setIsAccessDenied(result.status === 'denied');
      if (result.status === 'picked')
        setChange({ type: 'replace', jpegBase64: result.jpegBase64 });
    },
    { onError: showPickFailure },
  );

  const getImageUri = (): string | null => {
    if (change.type === 'replace')
      return `data:image/jpeg;base64,${change.jpegBase64}`;
    if (change.type === 'remove' || avatarPath === null) return null;
    return fileStore.getFileUri(resolveAvatarPath(fileStore, avatarPath));
  };

  return {
    change,
    imageUri: getImageUri(),
    isPicking,
    isAccessDenied,
    pickPhoto,
    removePhoto: () => setChange({ type: avatarPath ? 'remove' : 'keep' }),
  };
};
