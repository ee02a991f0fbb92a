import { MOODS, type Mood } from '@withal/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { cn } from '../../lib/cn';
import { Icon, PressableScale, Text } from '../ui';
import { MOOD_ICONS } from './moodIcons';

type MoodFieldProps = {
  value: Mood | null;
  onChange: (mood: Mood | null) => void;
};

/** The mood is optional: pressing the selected one clears it. */
export const MoodField = ({
  value,
  onChange,
}: MoodFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutMetrics();
  return (
    <View className="gap-2 py-3">
      <Text variant="label" className="text-muted-foreground">
        {t('notes.editor.mood')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('notes.editor.mood')}
        className={isLargeText ? 'gap-2' : '-mx-3 flex-row'}
      >
        {MOODS.map((mood) => {
          const isSelected = mood === value;
          return (
            <PressableScale
              key={mood}
              role="radio"
              aria-checked={isSelected}
              accessibilityHint={
                isSelected ? t('notes.editor.clearMoodHint') : undefined
              }
              onPress={() => onChange(isSelected ? null : mood)}
              className={cn(!isLargeText && 'flex-1')}
            >
              <View
                className={cn(
                  'items-center',
                  isLargeText ? 'flex-row gap-3' : 'gap-1.5',
                )}
              >
                <View
                  className={cn(
                    'size-11 items-center justify-center rounded-full',
                    isSelected ? 'bg-primary' : 'bg-muted',
                  )}
                >
                  <Icon
                    icon={MOOD_ICONS[mood]}
                    size={24}
                    token={isSelected ? 'primary-foreground' : 'foreground'}
                  />
                </View>
                <Text
                  variant={isLargeText ? 'caption' : 'axis'}
                  className={cn(
                    'text-center',
                    isSelected && 'font-semibold text-foreground',
                  )}
                >
                  {t(`notes.moods.${mood}`)}
                </Text>
              </View>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
};
