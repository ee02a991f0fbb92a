import { PALETTE } from '@withal/common';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, IconCircle, ProgressBar, Text } from '../ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';

type ProgressViewProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  /** From 0 to 1. */
  fraction: number;
};

/** The whole content of a ScrollScreen while a long operation runs. */
export const ProgressView = ({
  icon,
  title,
  message,
  fraction,
}: ProgressViewProps): ReactElement => {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={<IconCircle icon={icon} size={80} color={PALETTE.indigo} />}
      title={title}
      message={message}
    >
      <View className="w-64 max-w-full items-center gap-2">
        <ProgressBar label={title} fraction={fraction} />
        <Text aria-hidden variant="caption">
          {t('backup.percentage', { percentage: Math.round(fraction * 100) })}
        </Text>
      </View>
    </EmptyState>
  );
};
