import { hasDemoData } from '@withal/core/demo';
import Eraser from 'lucide-react-native/icons/eraser';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen, StackHeader } from '../../components/layout';
import {
  LockSettingsSection,
  useReauthentication,
} from '../../components/lock';
import type { ScreenProps } from '../../components/navigation/types';
import { useDemoRemoval } from '../../components/demo/useDemoRemoval';
import { DataSection } from '../../components/settings/DataSection';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { ListRow, ListSection, Text } from '../../components/ui';
import { useDatabaseQuery, useServices } from '../../hooks';

export const SettingsScreen = ({
  navigation,
}: ScreenProps<'Settings'>): ReactElement => {
  const { t } = useTranslation();
  const { buildConfig } = useServices();
  const { data: isDemoLoaded } = useDatabaseQuery(hasDemoData);
  const removeDemo = useDemoRemoval();
  const runAuthenticated = useReauthentication();
  return (
    <ScrollScreen header={<StackHeader title={t('settings.title')} />}>
      <ProfileCard />
      <LockSettingsSection />
      <DataSection />
      <Text variant="caption" className="px-1 pb-1">
        {t('onboarding.phoneBackupNotice')}
      </Text>
      <ListSection>
        {isDemoLoaded && (
          <ListRow
            icon={Eraser}
            title={t('demo.remove')}
            onPress={removeDemo}
          />
        )}
        <ListRow
          icon={HeartHandshake}
          title={t('support.title')}
          onPress={() => navigation.navigate('Support')}
        />
      </ListSection>
      <ListSection>
        <ListRow
          icon={Trash}
          title={t('settings.clearAll.action')}
          isDestructive
          onPress={() =>
            runAuthenticated(() => navigation.navigate('ClearAll'))
          }
        />
      </ListSection>
      <Text variant="caption" className="pt-2 text-center">
        {t('settings.version', { version: buildConfig.appVersion })}
      </Text>
    </ScrollScreen>
  );
};
