import { PALETTE } from '@withal/common';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, IconCircle } from '../ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const TONE_COLORS = {
  neutral: PALETTE.indigo,
  warning: PALETTE.amber,
  error: PALETTE.coral,
  success: PALETTE.teal,
};

type StatusMessageProps = PropsWithChildren<{
  icon: LucideIcon;
  tone: keyof typeof TONE_COLORS;
  title: string;
  message: string;
}>;

/** The outcome of an operation. Its children are full-width details. */
export const StatusMessage = ({
  icon,
  tone,
  title,
  message,
  children,
}: StatusMessageProps): ReactElement => {
  useAnnouncement(title);
  return (
    <View className="grow justify-center">
      {/* The wrapper keeps EmptyState from growing away from the details. */}
      <View>
        <EmptyState
          illustration={
            <IconCircle icon={icon} size={80} color={TONE_COLORS[tone]} />
          }
          title={title}
          message={message}
        />
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
};
