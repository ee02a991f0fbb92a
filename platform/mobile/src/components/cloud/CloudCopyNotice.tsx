import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../../hooks';
import { Notice } from '../ui';
import { DeleteCloudBackupButton } from './DeleteCloudBackupButton';

/** Explains that clearing the device leaves the cloud copy on the server. */
export const CloudCopyNotice = (): ReactElement | null => {
  const { t } = useTranslation();
  const profile = useProfile();
  if (!profile?.cloudBackupId) return null;
  return (
    <View className="gap-3">
      <Notice
        icon={Cloud}
        title={t('cloud.copyNotice.title')}
        message={t('cloud.copyNotice.message')}
      />
      <DeleteCloudBackupButton />
    </View>
  );
};
