import { deleteCloudBackup } from '@withal/core/cloud';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '../../hooks';
import { confirmAction } from '../../lib/dialogs';
import { showToast } from '../../lib/toasts';
import { Button } from '../ui';
import { getCloudFailure, type CloudFailure } from './cloudFailure';
import { CloudFailureNotice } from './CloudFailureNotice';

export const DeleteCloudBackupButton = (): ReactElement => {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<CloudFailure | null>(null);
  const [deleteBackup, isDeleting] = useMutation(
    async (context) => {
      setFailure(null);
      await deleteCloudBackup(context);
      showToast({ message: t('cloud.delete.done') });
    },
    { onError: (error) => setFailure(getCloudFailure(error)) },
  );

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('cloud.delete.title'),
      message: t('cloud.delete.message'),
      confirmLabel: t('cloud.delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteBackup();
  };

  return (
    <>
      {failure && <CloudFailureNotice failure={failure} />}
      <Button
        label={t('cloud.delete.action')}
        variant="destructiveOutline"
        isBusy={isDeleting}
        onPress={confirmDeletion}
      />
    </>
  );
};
