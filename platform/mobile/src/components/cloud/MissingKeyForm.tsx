import { zodResolver } from '@hookform/resolvers/zod';
import {
  recoveryCodeInputSchema,
  restoreCloudKey,
  type CloudSettings,
} from '@withal/core/cloud';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDiscardGuard } from '../../hooks';
import { PageIntro, ScrollScreen, StackHeader } from '../layout';
import { Button, Text } from '../ui';
import { BackupIdCard } from './BackupIdCard';
import { CloudFailureNotice } from './CloudFailureNotice';
import { ForgetActions } from './ForgetActions';
import { RecoveryCodeField } from './RecoveryCodeField';
import { TransferProgress } from './TransferProgress';
import { useCloudTransfer } from './useCloudTransfer';

const formSchema = z.object({ keyHex: recoveryCodeInputSchema });

type MissingKeyFormProps = { settings: CloudSettings };

/** The Cloud Save screen while the secure store has no readable key. */
export const MissingKeyForm = ({
  settings,
}: MissingKeyFormProps): ReactElement => {
  const { t } = useTranslation();
  const { activeTransfer, failure, runTransfer } = useCloudTransfer();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { keyHex: '' },
  });
  useDiscardGuard(form.formState.isDirty && !activeTransfer);
  const submitForm = form.handleSubmit(({ keyHex }) =>
    runTransfer('download', (context, options) =>
      restoreCloudKey(context, keyHex, options),
    ),
  );

  if (activeTransfer) return <TransferProgress transfer={activeTransfer} />;
  return (
    <ScrollScreen
      header={<StackHeader title={t('cloud.title')} />}
      footer={<ForgetActions />}
    >
      <PageIntro
        title={t('cloud.errors.keyMissing.title')}
        message={t('cloud.errors.keyMissing.message')}
      />
      {failure && <CloudFailureNotice failure={failure} />}
      <RecoveryCodeField
        control={form.control}
        name="keyHex"
        onSubmit={submitForm}
      />
      <Button label={t('cloud.missingKey.submit')} onPress={submitForm} />
      <Text variant="caption" className="pb-2 text-center">
        {t('cloud.missingKey.hint')}
      </Text>
      <BackupIdCard location={settings} />
    </ScrollScreen>
  );
};
