import type { LockState } from '@withal/core/lock';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Text } from '../ui';

type LockNoticeProps = {
  reason:
    | NonNullable<LockState['lastOutcome']>
    | 'disableFailed'
    | 'loadFailed'
    | 'promptTimeout';
};

/** Says why the app is still locked, and what to do next. */
export const LockNotice = ({ reason }: LockNoticeProps): ReactElement => {
  const { t } = useTranslation();
  const title = t(`lock.screen.notices.${reason}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View entering={FadeIn.duration(200)} style={{ flexGrow: 1 }}>
      <View className="w-full max-w-80 gap-1 self-center pb-3">
        <Text className="text-center font-semibold">{title}</Text>
        {/* muted-foreground has too little contrast on the backdrop. */}
        <Text variant="label" className="text-center font-regular">
          {t(`lock.screen.notices.${reason}.message`)}
        </Text>
      </View>
    </Animated.View>
  );
};
