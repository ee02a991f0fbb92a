import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { Button } from '../ui';
import type { ExportDestination } from './useBackupExport';

type ExportButtonsProps = {
  /** False shows them small and side by side, above another main action. */
  isPrimary: boolean;
  onExport: (destination: ExportDestination) => void;
};

export const ExportButtons = ({
  isPrimary,
  onExport,
}: ExportButtonsProps): ReactElement => {
  const { t } = useTranslation();
  const size = isPrimary ? 'large' : 'small';
  return (
    <View className={cn('gap-2.5', !isPrimary && 'flex-row flex-wrap')}>
      <Button
        label={t('backup.export.share')}
        icon={Share}
        variant={isPrimary ? 'primary' : 'muted'}
        size={size}
        className="grow"
        onPress={() => onExport('shareSheet')}
      />
      <Button
        label={t('backup.export.save')}
        icon={FolderDown}
        variant={isPrimary ? 'outline' : 'muted'}
        size={size}
        className="grow"
        onPress={() => onExport('saveDialog')}
      />
    </View>
  );
};
