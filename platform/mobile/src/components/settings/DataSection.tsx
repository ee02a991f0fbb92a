import { useNavigation } from '@react-navigation/native';
import { countRecentlyDeleted } from '@withal/core/retention';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Cloud from 'lucide-react-native/icons/cloud';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery, useDateFormatter, useProfile } from '../../hooks';
import { formatNumber } from '../../lib/quantities';
import { useBackupImport } from '../backup';
import { useReauthentication } from '../lock';
import { ListRow, ListSection } from '../ui';

export const DataSection = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const { formatDay } = useDateFormatter();
  const { data: deletedCount } = useDatabaseQuery(countRecentlyDeleted);
  const runAuthenticated = useReauthentication();
  const startImport = useBackupImport();

  const getCloudSummary = (): string => {
    if (!profile?.cloudBackupId) return t('settings.cloudOff');
    return profile.lastCloudSaveAt
      ? formatDay(profile.lastCloudSaveAt)
      : t('settings.cloudNeverSaved');
  };

  return (
    <ListSection title={t('settings.data')}>
      <ListRow
        icon={Share}
        title={t('settings.exportBackup')}
        value={
          profile?.lastExportAt ? formatDay(profile.lastExportAt) : undefined
        }
        onPress={() =>
          runAuthenticated(() => navigation.navigate('ExportBackup'))
        }
      />
      <ListRow
        icon={Download}
        title={t('settings.importBackup')}
        onPress={() => runAuthenticated(startImport)}
      />
      <ListRow
        icon={ShieldCheck}
        title={t('settings.safetyCopies')}
        onPress={() =>
          runAuthenticated(() => navigation.navigate('SafetyCopies'))
        }
      />
      <ListRow
        icon={Cloud}
        title={t('settings.cloudSave')}
        value={getCloudSummary()}
        onPress={() => runAuthenticated(() => navigation.navigate('CloudSave'))}
      />
      <ListRow
        icon={ArchiveRestore}
        title={t('settings.recentlyDeleted')}
        value={deletedCount ? formatNumber(deletedCount) : undefined}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </ListSection>
  );
};
