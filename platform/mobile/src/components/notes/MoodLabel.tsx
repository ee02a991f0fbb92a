import type { Mood } from '@withal/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { Icon, Text } from '../ui';
import { MOOD_ICONS } from './moodIcons';

type MoodLabelProps = { mood: Mood };

export const MoodLabel = ({ mood }: MoodLabelProps): ReactElement => {
  const { t } = useTranslation();
  const { fontScale } = useLayoutMetrics();
  const moodName = t(`notes.moods.${mood}`);
  return (
    <View className="flex-row items-center gap-1">
      <Icon
        icon={MOOD_ICONS[mood]}
        size={17 * fontScale}
        token="muted-foreground"
      />
      <Text
        variant="caption"
        aria-label={t('notes.moodLabel', { mood: moodName })}
      >
        {moodName}
      </Text>
    </View>
  );
};
