import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';
import type { ExportDestination } from './useBackupExport';

type ExportButtonsProps = {
  isPrimary: boolean;
  onExport: (destination: ExportDestination) => void;
};

export const ExportButtons = ({
  isPrimary,
  onExport,
}: ExportButtonsProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <Button
        label={t('backup.export.share')}
        icon={Share}
        variant={isPrimary ? 'primary' : 'outline'}
        onPress={() => onExport('shareSheet')}
      />
      <Button
        label={t('backup.export.save')}
        icon={FolderDown}
        variant="outline"
        onPress={() => onExport('saveDialog')}
      />
    </>
  );
};
