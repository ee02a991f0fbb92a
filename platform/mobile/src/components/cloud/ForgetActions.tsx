import { forgetCloudSave } from '@withal/core/cloud';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '../../hooks';
import { confirmAction } from '../../lib/dialogs';
import { showToast } from '../../lib/toasts';
import { Button } from '../ui';
import { DeleteCloudBackupButton } from './DeleteCloudBackupButton';

/** Turns Cloud Save off, with or without deleting the cloud copy. */
export const ForgetActions = (): ReactElement => {
  const { t } = useTranslation();
  const [forgetCredentials, isForgetting] = useMutation(async (context) => {
    await forgetCloudSave(context);
    showToast({ message: t('cloud.forget.done') });
  });

  const confirmForget = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('cloud.forget.title'),
      message: t('cloud.forget.message'),
      confirmLabel: t('cloud.forget.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await forgetCredentials();
  };

  return (
    <>
      <Button
        label={t('cloud.forget.action')}
        variant="outline"
        isBusy={isForgetting}
        onPress={confirmForget}
      />
      <DeleteCloudBackupButton />
    </>
  );
};
