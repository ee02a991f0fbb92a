import { useNavigation } from '@react-navigation/native';
import type { ExportResult } from '@withal/core/backup';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFileSize } from '../../lib/quantities';
import { ScrollScreen, StackHeader } from '../layout';
import { Button, ListRow, ListSection, Text } from '../ui';
import { ExportButtons } from './ExportButtons';
import { formatRecordCounts } from './formatRecordCounts';
import { StatusMessage } from './StatusMessage';
import type { DeliveryStatus, ExportDestination } from './useBackupExport';

const DELIVERY_STYLES = {
  unsaved: { icon: FolderDown, tone: 'warning' },
  saved: { icon: Check, tone: 'success' },
  shareSheetClosed: { icon: Share, tone: 'neutral' },
  failed: { icon: CircleAlert, tone: 'error' },
} as const;

type ExportResultViewProps = {
  result: ExportResult;
  delivery: DeliveryStatus;
  onExport: (destination: ExportDestination) => void;
};

export const ExportResultView = ({
  result,
  delivery,
  onExport,
}: ExportResultViewProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFinished = delivery === 'saved' || delivery === 'shareSheetClosed';
  const footer = (
    <>
      <ExportButtons isPrimary={!isFinished} onExport={onExport} />
      {isFinished && (
        <Button label={t('common.done')} onPress={navigation.goBack} />
      )}
    </>
  );
  return (
    <ScrollScreen
      header={<StackHeader title={t('backup.export.title')} />}
      footer={footer}
    >
      <StatusMessage
        {...DELIVERY_STYLES[delivery]}
        title={t(`backup.delivery.${delivery}.title`)}
        message={t(`backup.delivery.${delivery}.message`)}
      >
        <ListSection>
          {result.files.map(({ name, size }) => (
            <ListRow
              key={name}
              icon={FileText}
              title={name}
              description={formatFileSize(size)}
            />
          ))}
          <Text variant="caption" className="py-3.5">
            {formatRecordCounts(result.counts)}
          </Text>
        </ListSection>
      </StatusMessage>
    </ScrollScreen>
  );
};
