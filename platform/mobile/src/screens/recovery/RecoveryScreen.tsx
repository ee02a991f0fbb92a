import { PALETTE } from '@withal/common';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/layout';
import {
  Button,
  Card,
  EmptyState,
  IconCircle,
  Text,
} from '../../components/ui';

export type RecoveryReason =
  'unreadableDatabase' | 'newerDatabase' | 'renderError';

type RecoveryScreenProps = { reason: RecoveryReason; onRetry: () => void };

/** Calls no service, since a failing one may be the reason that it is shown. */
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
      <Card>
        <Text variant="label" className="text-center">
          {t('recovery.keepInstalled')}
        </Text>
      </Card>
    </ScrollScreen>
  );
};
