import { zodResolver } from '@hookform/resolvers/zod';
import { createServerUrlSchema, formatServerUrl } from '@withal/core/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { useServices } from '../../hooks';
import { Button, Notice } from '../ui';
import { ServerUrlField } from './ServerUrlField';
import { SetupStep } from './SetupStep';

type SetupServerStepProps = {
  initialServerUrl: string;
  onSubmit: (serverUrl: string) => void;
};

export const SetupServerStep = ({
  initialServerUrl,
  onSubmit,
}: SetupServerStepProps): ReactElement => {
  const { t } = useTranslation();
  const { buildConfig } = useServices();
  const form = useForm({
    resolver: zodResolver(
      z.object({ serverUrl: createServerUrlSchema(buildConfig) }),
    ),
    defaultValues: { serverUrl: formatServerUrl(initialServerUrl) },
  });
  const submitForm = form.handleSubmit(({ serverUrl }) => onSubmit(serverUrl));

  return (
    <SetupStep
      stepNumber={1}
      title={t('cloud.setup.server.title')}
      message={t(
        buildConfig.cloudSaveUrl
          ? 'cloud.setup.server.defaultMessage'
          : 'cloud.setup.server.customMessage',
      )}
      footer={
        <Button label={t('cloud.setup.server.continue')} onPress={submitForm} />
      }
    >
      <ServerUrlField
        control={form.control}
        name="serverUrl"
        onSubmit={submitForm}
      />
      <View className="pt-2">
        <Notice
          icon={EyeOff}
          title={t('cloud.setup.server.privacyTitle')}
          message={t('cloud.setup.server.privacyMessage')}
        />
      </View>
    </SetupStep>
  );
};
