import { PALETTE } from '@withal/common';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/layout';
import { Button, EmptyState, IconCircle, Notice } from '../../components/ui';

export type RecoveryReason =
  'unreadableDatabase' | 'newerDatabase' | 'renderError';

type RecoveryScreenProps = { reason: RecoveryReason; onRetry: () => void };

export const RecoveryScreen = ({
  reason,
  onRetry,
}: RecoveryScreenProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      footer={<Button label={t('common.retry')} onPress={onRetry} />}
    >
      <EmptyState
        illustration={
          <IconCircle icon={LifeBuoy} size={80} color={PALETTE.sky} />
        }
        title={t(`recovery.${reason}.title`)}
        message={t(`recovery.${reason}.message`)}
      />
      <Notice
        tone="warning"
        icon={TriangleAlert}
        message={t('recovery.keepInstalled')}
      />
    </ScrollScreen>
  );
};
