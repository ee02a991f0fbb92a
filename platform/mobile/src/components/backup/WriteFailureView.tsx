import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../layout';
import { Button } from '../ui';
import { StatusMessage } from './StatusMessage';

type WriteFailureViewProps = {
  header: ReactElement;
  title: string;
  onRetry: () => void;
};

/** The screen after a failed export or import, which changed no data. */
export const WriteFailureView = ({
  header,
  title,
  onRetry,
}: WriteFailureViewProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={header}
      footer={<Button label={t('common.retry')} onPress={onRetry} />}
    >
      <StatusMessage
        icon={CircleAlert}
        tone="error"
        title={title}
        message={t('backup.writeFailed')}
      />
    </ScrollScreen>
  );
};
