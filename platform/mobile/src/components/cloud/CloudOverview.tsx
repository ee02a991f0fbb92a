import { useNavigation } from '@react-navigation/native';
import {
  getStoredCloudAccess,
  saveCloudBackup,
  type CloudSettings,
} from '@withal/core/cloud';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../lib/toasts';
import { DemoDataOption } from '../demo/DemoDataOption';
import { ScrollScreen, StackHeader } from '../layout';
import { Button, ListRow, ListSection, Text } from '../ui';
import { BackupIdCard } from './BackupIdCard';
import { CloudFailureNotice } from './CloudFailureNotice';
import { confirmOverwrite } from './confirmOverwrite';
import { ForgetActions } from './ForgetActions';
import { LastSaveCard } from './LastSaveCard';
import { TransferProgress } from './TransferProgress';
import { useCloudRestore } from './useCloudRestore';
import { useCloudTransfer } from './useCloudTransfer';

type CloudOverviewProps = { settings: CloudSettings };

/** The Cloud Save screen while Cloud Save is on. */
export const CloudOverview = ({
  settings,
}: CloudOverviewProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [includeDemo, setIncludeDemo] = useState(false);
  const { activeTransfer, failure, runTransfer } = useCloudTransfer();
  const restoreBackup = useCloudRestore();

  const startBackup = (): Promise<void> =>
    runTransfer('upload', async (context, options) => {
      const result = await saveCloudBackup(context, {
        ...options,
        includeDemo,
        confirmOverwrite,
      });
      if (result === 'saved') showToast({ message: t('cloud.save.done') });
    });

  const startRestore = (): Promise<void> =>
    runTransfer('download', async (context, options) =>
      restoreBackup(context, await getStoredCloudAccess(context), options),
    );

  if (activeTransfer) return <TransferProgress transfer={activeTransfer} />;
  return (
    <ScrollScreen
      header={<StackHeader title={t('cloud.title')} />}
      footer={<ForgetActions />}
    >
      <LastSaveCard lastSave={settings.lastSave} />
      {failure && <CloudFailureNotice failure={failure} />}
      <DemoDataOption isIncluded={includeDemo} onChange={setIncludeDemo} />
      <Button
        label={t('cloud.save.action')}
        icon={CloudUpload}
        onPress={startBackup}
      />
      <Text variant="caption" className="pb-2 text-center">
        {t('cloud.status.manualHint')}
      </Text>
      <BackupIdCard location={settings} />
      <ListSection>
        <ListRow
          icon={CloudDownload}
          title={t('cloud.status.restore')}
          onPress={startRestore}
        />
        <ListRow
          icon={KeyRound}
          title={t('cloud.status.restoreOther')}
          onPress={() => navigation.navigate('CloudRestore')}
        />
      </ListSection>
    </ScrollScreen>
  );
};
