import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LockBackdrop } from '../../components/lock/LockBackdrop';
import { UnlockControls } from '../../components/lock/UnlockControls';
import { useSystemInputDismissal } from '../../components/lock/useSystemInputDismissal';
import { Logo, QueryFallback, Text } from '../../components/ui';
import { useLockStore } from '../../stores/lockStore';
import { PAGE_MARGIN } from '../../theme';

/** Not a route: LockGate draws it above the navigator. */
export const LockScreen = (): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const status = useLockStore((state) => state.status);
  useSystemInputDismissal();

  // The lock may be off, and its colours must not flash at every launch.
  if (status === 'loading') return <QueryFallback hasError={false} />;
  // In the background. The return decides whether the grace period has expired.
  if (status === 'unlocked') return <LockBackdrop />;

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
          <View className="grow items-center justify-center gap-3 py-6">
            <Logo size={104} />
            <Text role="heading" variant="title" className="text-center">
              {t('lock.screen.title')}
            </Text>
          </View>
          <View className="gap-2.5">
            <UnlockControls />
          </View>
        </ScrollView>
      </View>
    </>
  );
};
