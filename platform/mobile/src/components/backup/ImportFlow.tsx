import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSource } from '../../stores/importStore';
import { ScrollScreen } from '../layout';
import { Button } from '../ui';
import { ImportHeader } from './ImportHeader';
import { ImportRunner } from './ImportRunner';
import { ProblemList } from './ProblemList';
import { ProgressView } from './ProgressView';
import { StatusMessage } from './StatusMessage';
import { useBackupImport } from './useBackupImport';
import { useBackupReader } from './useBackupReader';

type ImportFlowProps = { source: ImportSource };

/** Reads the source, then shows its preview or why it cannot be imported. */
export const ImportFlow = ({ source }: ImportFlowProps): ReactElement => {
  const { t } = useTranslation();
  const [state, retryRead] = useBackupReader(source);
  const pickBackup = useBackupImport();
  const pickButton = (
    <Button label={t('backup.read.pickAgain')} onPress={pickBackup} />
  );
  const retryButton = <Button label={t('common.retry')} onPress={retryRead} />;

  // The keys reset the scroll offset between states.
  switch (state.status) {
    case 'reading':
      return (
        <ScrollScreen key={state.status} header={<ImportHeader />}>
          <ProgressView
            icon={FileSearch}
            title={t('backup.read.progressTitle')}
            message={t('backup.read.progressMessage')}
            fraction={state.fraction}
          />
        </ScrollScreen>
      );
    case 'failed':
      return (
        <ScrollScreen
          key={state.status}
          header={<ImportHeader />}
          footer={source.isPickedFile ? pickButton : retryButton}
        >
          <StatusMessage
            icon={FileX}
            tone="error"
            title={t('backup.read.failedTitle')}
            message={t('backup.read.unchanged')}
          />
        </ScrollScreen>
      );
    case 'invalid':
      return (
        <ScrollScreen
          key={state.status}
          header={<ImportHeader />}
          footer={source.isPickedFile && pickButton}
        >
          <StatusMessage
            icon={FileX}
            tone="error"
            title={t('backup.read.invalidTitle')}
            message={t('backup.read.unchanged')}
          >
            <ProblemList report={state.report} />
          </StatusMessage>
        </ScrollScreen>
      );
    case 'valid':
      return (
        <ImportRunner
          source={source}
          backup={state.backup}
          preview={state.preview}
        />
      );
  }
};
