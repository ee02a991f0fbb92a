import { PALETTE } from '@withal/common';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { invalidateQueries } from '../../stores/revisionStore';
import { useTheme } from '../../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconCircle } from './IconCircle';

// Most queries finish sooner, so their spinner never flashes.
const SPINNER_DELAY_MS = 400;

type QueryFallbackProps = { hasError: boolean };

/** Shown instead of a query's data: a delayed spinner, or the error with a retry. */
export const QueryFallback = ({
  hasError,
}: QueryFallbackProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="grow justify-center px-5">
      {hasError ? (
        <EmptyState
          illustration={
            <IconCircle icon={CircleAlert} size={80} color={PALETTE.amber} />
          }
          title={t('common.loadFailed.title')}
          message={t('common.loadFailed.message')}
        >
          <Button label={t('common.retry')} onPress={invalidateQueries} />
        </EmptyState>
      ) : (
        <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)}>
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors['muted-foreground']}
          />
        </Animated.View>
      )}
    </View>
  );
};
