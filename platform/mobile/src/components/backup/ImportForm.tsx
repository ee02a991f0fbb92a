import type { ImportMode, ImportPreview } from '@withal/core/backup';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '../layout';
import { Button, Notice, SectionHeading } from '../ui';
import { BackupCard } from './BackupCard';
import { confirmReplace } from './confirmReplace';
import { describeMergePreview } from './describeMerge';
import { ImportHeader } from './ImportHeader';
import { ImportModeOption } from './ImportModeOption';
import { RecordCountGrid } from './RecordCountGrid';

type ImportFormProps = {
  preview: ImportPreview;
  initialMode: ImportMode;
  onSubmit: (mode: ImportMode) => void;
};

export const ImportForm = ({
  preview,
  initialMode,
  onSubmit,
}: ImportFormProps): ReactElement => {
  const { t } = useTranslation();
  const [mode, setMode] = useState(initialMode);
  const { droppedLinkCount, hasLocalData, orphanedDraftCount } = preview;
  const isDestructive = mode === 'replace' && hasLocalData;

  const submitForm = async (): Promise<void> => {
    if (!isDestructive || (await confirmReplace(orphanedDraftCount)))
      onSubmit(mode);
  };

  return (
    <ScrollScreen
      header={<ImportHeader />}
      footer={<Button label={t(`backup.modes.${mode}`)} onPress={submitForm} />}
    >
      <BackupCard preview={preview} />
      <RecordCountGrid counts={preview.counts} />
      {droppedLinkCount > 0 && (
        <Notice
          icon={Unlink}
          tone="warning"
          message={t('backup.preview.droppedLinks', {
            count: droppedLinkCount,
          })}
        />
      )}
      <View>
        <SectionHeading title={t('backup.preview.modeHeading')} />
        <View
          role="radiogroup"
          aria-label={t('backup.preview.modeHeading')}
          className="gap-3"
        >
          <ImportModeOption
            title={t('backup.modes.merge')}
            description={describeMergePreview(preview)}
            isSelected={mode === 'merge'}
            onSelect={() => setMode('merge')}
          />
          <ImportModeOption
            title={t('backup.modes.replace')}
            description={t(
              hasLocalData
                ? 'backup.preview.replaceEffect'
                : 'backup.preview.firstRunReplaceEffect',
            )}
            isSelected={mode === 'replace'}
            onSelect={() => setMode('replace')}
          />
        </View>
      </View>
    </ScrollScreen>
  );
};
