import { generateCloudCredentials, setUpCloudSave } from '@withal/core/cloud';
import { useState, type ReactElement } from 'react';
import { SetupCodeStep } from '../../components/cloud/SetupCodeStep';
import { SetupConfirmStep } from '../../components/cloud/SetupConfirmStep';
import { SetupServerStep } from '../../components/cloud/SetupServerStep';
import { useDiscardGuard, useMutation, useServices } from '../../hooks';

/** The steps share one route, which keeps the key out of navigation state. */
export const CloudSetupScreen = (): ReactElement => {
  const { buildConfig, cryptoProvider } = useServices();
  const [step, setStep] = useState<'server' | 'code' | 'confirm'>('server');
  const [access, setAccess] = useState(() => ({
    ...generateCloudCredentials(cryptoProvider),
    serverUrl: buildConfig.cloudSaveUrl ?? '',
  }));

  // After the first step, going back shows the previous step and does not close.
  const closeSetup = useDiscardGuard(step !== 'server', async () => {
    setStep(step === 'confirm' ? 'code' : 'server');
    return false;
  });
  const [finishSetup, isSaving] = useMutation(async (context) => {
    await setUpCloudSave(context, access);
    closeSetup();
  });

  switch (step) {
    case 'server':
      return (
        <SetupServerStep
          initialServerUrl={access.serverUrl}
          onSubmit={(serverUrl) => {
            setAccess({ ...access, serverUrl });
            setStep('code');
          }}
        />
      );
    case 'code':
      return (
        <SetupCodeStep access={access} onContinue={() => setStep('confirm')} />
      );
    case 'confirm':
      return (
        <SetupConfirmStep
          keyHex={access.keyHex}
          isSaving={isSaving}
          onConfirm={finishSetup}
          onShowCode={() => setStep('code')}
        />
      );
  }
};
