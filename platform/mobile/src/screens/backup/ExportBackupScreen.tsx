import { usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButtons } from '../../components/backup/ExportButtons';
import { ExportOverview } from '../../components/backup/ExportOverview';
import { ExportResultView } from '../../components/backup/ExportResultView';
import { ProgressView } from '../../components/backup/ProgressView';
import { StatusMessage } from '../../components/backup/StatusMessage';
import { useBackupExport } from '../../components/backup/useBackupExport';
import { DemoDataOption } from '../../components/demo/DemoDataOption';
import { ScrollScreen, StackHeader } from '../../components/layout';
import { Button } from '../../components/ui';

export const ExportBackupScreen = (): ReactElement => {
  const { t } = useTranslation();
  const [includeDemo, setIncludeDemo] = useState(false);
  const [state, runExport] = useBackupExport(includeDemo);
  const header = <StackHeader title={t('backup.export.title')} />;

  // The export holds the database connection, so no other screen could load.
  usePreventRemove(state.status === 'exporting', () => undefined);

  // The keys reset the scroll offset between states.
  switch (state.status) {
    case 'idle':
      return (
        <ScrollScreen
          key={state.status}
          header={header}
          footer={<ExportButtons isPrimary onExport={runExport} />}
        >
          <ExportOverview />
          <DemoDataOption isIncluded={includeDemo} onChange={setIncludeDemo} />
        </ScrollScreen>
      );
    case 'exporting':
      return (
        <ScrollScreen key={state.status}>
          <ProgressView
            icon={Share}
            title={t('backup.export.progressTitle')}
            message={t('backup.keepOpen')}
            fraction={state.fraction}
          />
        </ScrollScreen>
      );
    case 'failed':
      return (
        <ScrollScreen
          key={state.status}
          header={header}
          footer={
            <Button
              label={t('common.retry')}
              onPress={() => runExport(state.destination)}
            />
          }
        >
          <StatusMessage
            icon={CircleAlert}
            tone="error"
            title={t('backup.export.failedTitle')}
            message={t('backup.writeFailed')}
          />
        </ScrollScreen>
      );
    case 'exported':
      return (
        <ExportResultView
          result={state.result}
          delivery={state.delivery}
          onExport={runExport}
        />
      );
  }
};
