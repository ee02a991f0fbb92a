import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks';
import { showToast } from '../../lib/toasts';
import { Notice } from '../ui';

type PhotoAccessNoticeProps = {
  hasUnsavedChanges: boolean;
  /** Calls onSaved only after a successful write. */
  saveChanges: (onSaved: () => void) => void;
};

/** iOS terminates the app when the permission changes, so changes are saved first. */
export const PhotoAccessNotice = ({
  hasUnsavedChanges,
  saveChanges,
}: PhotoAccessNoticeProps): ReactElement => {
  const { t } = useTranslation();
  const { systemSettings } = useServices();

  const openSettings = async (): Promise<void> => {
    try {
      await systemSettings.openAppSettings();
    } catch {
      showToast({
        message: t('members.photo.denied.settingsFailed'),
        isError: true,
      });
    }
  };

  const action = hasUnsavedChanges
    ? {
        label: t('members.photo.denied.saveAndOpenSettings'),
        onPress: () => saveChanges(openSettings),
      }
    : { label: t('members.photo.denied.openSettings'), onPress: openSettings };

  return (
    <Notice
      icon={ImageOff}
      tone="error"
      title={t('members.photo.denied.title')}
      message={t('members.photo.denied.message')}
      action={action}
    />
  );
};
