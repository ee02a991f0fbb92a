import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import {
  backupIdInputSchema,
  createServerUrlSchema,
  formatServerUrl,
  recoveryCodeInputSchema,
} from '@withal/core/cloud';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CloudFailureNotice } from '../../components/cloud/CloudFailureNotice';
import { RecoveryCodeField } from '../../components/cloud/RecoveryCodeField';
import { ServerUrlField } from '../../components/cloud/ServerUrlField';
import { TransferProgress } from '../../components/cloud/TransferProgress';
import { useCloudRestore } from '../../components/cloud/useCloudRestore';
import { useCloudTransfer } from '../../components/cloud/useCloudTransfer';
import { VerbatimField } from '../../components/cloud/VerbatimField';
import { PageIntro, ScrollScreen, StackHeader } from '../../components/layout';
import { Button } from '../../components/ui';
import { useDiscardGuard, useServices } from '../../hooks';
import type { BuildConfig } from '../../services';

const createFormSchema = (buildConfig: BuildConfig) =>
  z.object({
    backupId: backupIdInputSchema,
    keyHex: recoveryCodeInputSchema,
    serverUrl: createServerUrlSchema(buildConfig),
  });

export const CloudRestoreScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { buildConfig } = useServices();
  const isFocused = useIsFocused();
  const { activeTransfer, failure, runTransfer } = useCloudTransfer();
  const restoreBackup = useCloudRestore();
  const form = useForm({
    resolver: zodResolver(createFormSchema(buildConfig)),
    defaultValues: {
      backupId: '',
      keyHex: '',
      serverUrl: formatServerUrl(buildConfig.cloudSaveUrl ?? ''),
    },
  });
  // A finished import removes this screen while Import preview has the focus.
  useDiscardGuard(form.formState.isDirty && isFocused && !activeTransfer);
  const submitForm = form.handleSubmit((access) =>
    runTransfer('download', (context, options) =>
      restoreBackup(context, access, options),
    ),
  );

  if (activeTransfer) return <TransferProgress transfer={activeTransfer} />;
  return (
    <ScrollScreen
      header={<StackHeader title={t('cloud.title')} />}
      footer={<Button label={t('cloud.restore.submit')} onPress={submitForm} />}
    >
      <PageIntro
        title={t('cloud.restore.title')}
        message={t('cloud.restore.message')}
      />
      {failure && <CloudFailureNotice failure={failure} />}
      <VerbatimField
        control={form.control}
        name="backupId"
        label={t('cloud.backupId.label')}
        placeholder={t('cloud.backupId.placeholder')}
        multiline
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('keyHex')}
      />
      <RecoveryCodeField
        control={form.control}
        name="keyHex"
        onSubmit={submitForm}
      />
      <ServerUrlField
        control={form.control}
        name="serverUrl"
        onSubmit={submitForm}
      />
    </ScrollScreen>
  );
};
