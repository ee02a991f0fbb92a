import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Notice } from '../ui';

const NOTICE_STYLES = {
  cancelled: { icon: Lock, tone: 'neutral' },
  failed: { icon: CircleAlert, tone: 'warning' },
  lockedOut: { icon: Hourglass, tone: 'warning' },
  noPasscode: { icon: ShieldOff, tone: 'warning' },
  disableFailed: { icon: CircleAlert, tone: 'warning' },
  promptTimeout: { icon: RotateCw, tone: 'warning' },
  loadFailed: { icon: CircleAlert, tone: 'warning' },
} as const;

type LockNoticeProps = { reason: keyof typeof NOTICE_STYLES };

/** Says why the app is still locked, and what to do next. */
export const LockNotice = ({ reason }: LockNoticeProps): ReactElement => {
  const { t } = useTranslation();
  const title = t(`lock.screen.notices.${reason}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View entering={FadeIn.duration(200)}>
      <Notice
        {...NOTICE_STYLES[reason]}
        title={title}
        message={t(`lock.screen.notices.${reason}.message`)}
      />
    </Animated.View>
  );
};
