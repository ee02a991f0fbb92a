import { usePreventRemove } from '@react-navigation/native';
import type { Backup, ImportPreview } from '@withal/core/backup';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSource } from '../../stores/importStore';
import { ScrollScreen } from '../layout';
import { Notice } from '../ui';
import { ImportForm } from './ImportForm';
import { ImportHeader } from './ImportHeader';
import { ImportResultView } from './ImportResultView';
import { ProgressView } from './ProgressView';
import { useImportMutation } from './useImportMutation';
import { WriteFailureView } from './WriteFailureView';

type ImportRunnerProps = {
  source: ImportSource;
  backup: Backup;
  preview: ImportPreview;
};

/** Takes a valid backup from the choice of mode to the result. */
export const ImportRunner = ({
  source,
  backup,
  preview,
}: ImportRunnerProps): ReactElement => {
  const { t } = useTranslation();
  const { state, hasCallbackFailed, runImport, runImportedCallback } =
    useImportMutation(source, backup);

  // The import holds the database connection, so no other screen could load.
  usePreventRemove(state.status === 'importing', () => undefined);

  switch (state.status) {
    case 'idle':
      return (
        <ImportForm
          preview={preview}
          initialMode={source.initialMode ?? 'merge'}
          onSubmit={runImport}
        />
      );
    case 'importing':
      return (
        <ScrollScreen>
          <ProgressView
            icon={Download}
            title={t('backup.import.progressTitle')}
            message={t('backup.keepOpen')}
            fraction={state.fraction}
          />
        </ScrollScreen>
      );
    case 'failed':
      return (
        <WriteFailureView
          header={<ImportHeader />}
          title={t('backup.import.failedTitle')}
          onRetry={() => runImport(state.mode)}
        />
      );
    case 'imported':
      return (
        <ImportResultView
          preview={preview}
          mode={state.mode}
          result={state.result}
        >
          {hasCallbackFailed && (
            <Notice
              icon={CloudOff}
              tone="error"
              title={t('backup.result.cloudSetupFailedTitle')}
              message={t('backup.result.cloudSetupFailedMessage')}
              action={{
                label: t('common.retry'),
                onPress: runImportedCallback,
              }}
            />
          )}
        </ImportResultView>
      );
  }
};
