import { usePreventRemove } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressView } from '../backup';
import { ScrollScreen, StackHeader } from '../layout';
import { Button } from '../ui';
import type { ActiveTransfer } from './useCloudTransfer';

const DIRECTION_ICONS = { upload: CloudUpload, download: CloudDownload };

type TransferProgressProps = { transfer: ActiveTransfer };

/** Fills the screen during a transfer. Going back cancels the transfer. */
export const TransferProgress = ({
  transfer: { direction, fraction, controller },
}: TransferProgressProps): ReactElement => {
  const { t } = useTranslation();
  const cancelTransfer = (): void => controller.abort();
  usePreventRemove(true, cancelTransfer);
  return (
    <ScrollScreen
      header={<StackHeader title={t('cloud.title')} />}
      footer={
        <Button
          label={t('common.cancel')}
          variant="muted"
          onPress={cancelTransfer}
        />
      }
    >
      <ProgressView
        icon={DIRECTION_ICONS[direction]}
        title={t(`cloud.transfer.${direction}.title`)}
        message={t(`cloud.transfer.${direction}.message`)}
        fraction={fraction}
      />
    </ScrollScreen>
  );
};
