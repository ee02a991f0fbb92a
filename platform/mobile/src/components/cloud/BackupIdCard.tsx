import { formatServerUrl } from '@withal/core/cloud';
import type { CloudLocation } from '@withal/core/services';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui';
import { CredentialCard } from './CredentialCard';

type BackupIdCardProps = { location: CloudLocation };

export const BackupIdCard = ({
  location: { backupId, serverUrl },
}: BackupIdCardProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <CredentialCard credential="backupId" clipboardText={backupId}>
      <Text style={{ fontVariant: ['tabular-nums'] }}>{backupId}</Text>
      <Text variant="caption" className="pt-1">
        {t('cloud.backupId.server', { address: formatServerUrl(serverUrl) })}
      </Text>
    </CredentialCard>
  );
};
