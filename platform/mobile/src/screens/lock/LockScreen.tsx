import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { LockBackdrop } from '../../components/lock/LockBackdrop';
import { UnlockControls } from '../../components/lock/UnlockControls';
import { useSystemInputDismissal } from '../../components/lock/useSystemInputDismissal';
import { Logo, QueryFallback, Text } from '../../components/ui';
import { useLayoutMetrics } from '../../hooks';
import { useLockStore } from '../../stores/lockStore';
import { PAGE_MARGIN } from '../../theme';

/** Not a route: LockGate draws it above the navigator. */
export const LockScreen = (): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const { fontScale } = useLayoutMetrics();
  const status = useLockStore((state) => state.status);
  useSystemInputDismissal();

  // The lock may be off, and its colours must not flash at every launch.
  if (status === 'loading') return <QueryFallback hasError={false} />;
  // In the background. The return decides whether the grace period has expired.
  if (status === 'unlocked') return <LockBackdrop />;

  // Independent of the notice, so that the logo stays still between states.
  const headerHeight = (height - insets.top) / 2 / fontScale;
  return (
    <>
      <LockBackdrop />
      <View
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={{
            flexGrow: 1,
            paddingHorizontal: PAGE_MARGIN,
            paddingBottom: insets.bottom + PAGE_MARGIN,
          }}
        >
          <View
            className="items-center justify-end gap-2 pt-6"
            style={{ minHeight: headerHeight }}
          >
            <Logo size={104} />
            <Text role="heading" variant="title" className="text-center">
              {t('lock.screen.title')}
            </Text>
          </View>
          <View className="grow justify-end gap-2.5 pt-6">
            <UnlockControls />
          </View>
        </ScrollView>
      </View>
    </>
  );
};
