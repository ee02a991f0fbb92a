import { PALETTE } from '@withal/common';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { useAccentColors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_COLORS = {
  neutral: PALETTE.slate,
  warning: PALETTE.amber,
  error: PALETTE.coral,
  success: PALETTE.teal,
};

type NoticeProps = {
  icon: LucideIcon;
  message: string;
  title?: string;
  tone?: keyof typeof TONE_COLORS;
  action?: { label: string; onPress: () => void };
};

export const Notice = ({
  icon,
  message,
  title,
  tone = 'neutral',
  action,
}: NoticeProps): ReactElement => {
  const { isLargeText } = useLayoutMetrics();
  const accent = useAccentColors(TONE_COLORS[tone]);
  return (
    <View
      aria-live={tone === 'error' ? 'polite' : undefined}
      className="flex-row gap-3 rounded-card px-4 py-3.5"
      style={{ backgroundColor: accent.surface }}
    >
      {!isLargeText && <Icon icon={icon} />}
      <View className="flex-1 gap-0.5">
        {title !== undefined && (
          <Text variant="label" className="font-semibold">
            {title}
          </Text>
        )}
        <Text variant="label" className="font-regular">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-mb-3 -mt-2 min-h-11 justify-center self-start py-3 active:opacity-60"
          >
            <Text variant="label" className="font-semibold underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
};
