import type { CloudAccess } from '@withal/core/cloud';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../ui';
import { BackupIdCard } from './BackupIdCard';
import { RecoveryCodeCard } from './RecoveryCodeCard';
import { SetupStep } from './SetupStep';

type SetupCodeStepProps = { access: CloudAccess; onContinue: () => void };

export const SetupCodeStep = ({
  access,
  onContinue,
}: SetupCodeStepProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <SetupStep
      stepNumber={2}
      title={t('cloud.setup.code.title')}
      message={t('cloud.setup.code.message')}
      footer={
        <Button label={t('cloud.setup.code.continue')} onPress={onContinue} />
      }
    >
      <BackupIdCard location={access} />
      <RecoveryCodeCard keyHex={access.keyHex} />
      <Notice
        icon={KeyRound}
        tone="warning"
        message={t('cloud.recoveryCode.warning')}
      />
    </SetupStep>
  );
};
