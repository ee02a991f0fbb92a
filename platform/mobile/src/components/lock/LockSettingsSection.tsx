import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dispatchLockEvent, useLockStore } from '../../stores/lockStore';
import { ListRow, ListSection } from '../ui';
import { AppLockRow } from './AppLockRow';
import { GracePeriodRow } from './GracePeriodRow';

export const LockSettingsSection = (): ReactNode => {
  const { t } = useTranslation();
  const settings = useLockStore((state) => state.settings);
  if (!settings) return null;
  return (
    <ListSection title={t('lock.settings.title')}>
      <AppLockRow isOn={settings.appLock} />
      {settings.appLock && (
        <GracePeriodRow lockGraceSec={settings.lockGraceSec} />
      )}
      {settings.appLock && (
        <ListRow
          icon={Lock}
          title={t('lock.settings.lockNow')}
          trailing={null}
          onPress={() => dispatchLockEvent({ type: 'lockRequested' })}
        />
      )}
    </ListSection>
  );
};
