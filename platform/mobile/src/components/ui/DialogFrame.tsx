import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { FLOATING_SHADOW } from '../../theme';

type DialogFrameProps = PropsWithChildren<{ onDismiss: () => void }>;

/** The scrim and the card of a dialog, drawn inside the React tree. */
export const DialogFrame = ({
  onDismiss,
  children,
}: DialogFrameProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAndroidBack(onDismiss);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('common.dialog')}
      onAccessibilityEscape={onDismiss}
      className="absolute inset-0 justify-end px-3"
      style={{ paddingTop: insets.top + 24, paddingBottom: insets.bottom + 12 }}
    >
      <Animated.View
        entering={FadeIn.duration(150)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          className="flex-1 bg-scrim/60"
        />
      </Animated.View>
      <Animated.View
        entering={FadeInDown.duration(200)}
        style={{ flexShrink: 1 }}
      >
        <View
          className="shrink overflow-hidden rounded-[30px] border border-border bg-card"
          style={FLOATING_SHADOW}
        >
          <ScrollView alwaysBounceVertical={false}>
            <View className="gap-4 p-5">{children}</View>
          </ScrollView>
        </View>
      </Animated.View>
    </View>
  );
};
