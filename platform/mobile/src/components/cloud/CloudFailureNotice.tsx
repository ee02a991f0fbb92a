import { useNavigation } from '@react-navigation/native';
import { MAX_BACKUP_BYTES } from '@withal/common';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFileSize } from '../../lib/quantities';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReauthentication } from '../lock';
import { Notice } from '../ui';
import type { CloudFailure } from './cloudFailure';

type CloudFailureNoticeProps = { failure: CloudFailure };

export const CloudFailureNotice = ({
  failure,
}: CloudFailureNoticeProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAuthenticated = useReauthentication();
  const title = t(`cloud.errors.${failure}.title`);
  const suggestsExport = failure === 'tooLarge' || failure === 'storageFull';
  const exportAction = {
    label: t('cloud.exportInstead'),
    onPress: () => runAuthenticated(() => navigation.navigate('ExportBackup')),
  };

  useAnnouncement(title);

  return (
    <Notice
      icon={failure === 'noConnection' ? WifiOff : CircleAlert}
      tone="error"
      title={title}
      message={t(`cloud.errors.${failure}.message`, {
        maxSize: formatFileSize(MAX_BACKUP_BYTES),
      })}
      action={suggestsExport ? exportAction : undefined}
    />
  );
};
