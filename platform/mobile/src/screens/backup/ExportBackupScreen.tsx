import { usePreventRemove } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButtons } from '../../components/backup/ExportButtons';
import { ExportOverview } from '../../components/backup/ExportOverview';
import { ExportResultView } from '../../components/backup/ExportResultView';
import { ProgressView } from '../../components/backup/ProgressView';
import { useBackupExport } from '../../components/backup/useBackupExport';
import { WriteFailureView } from '../../components/backup/WriteFailureView';
import { DemoDataOption } from '../../components/demo/DemoDataOption';
import { ScrollScreen, StackHeader } from '../../components/layout';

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
        <WriteFailureView
          header={header}
          title={t('backup.export.failedTitle')}
          onRetry={() => runExport(state.destination)}
        />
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
