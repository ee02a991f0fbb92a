import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccentColors } from '../../theme';
import { Text } from './Text';

type BadgeProps = { label: string; color: string; hasDot?: boolean };

/** A tinted label that cannot be pressed. */
export const Badge = ({
  label,
  color,
  hasDot = false,
}: BadgeProps): ReactElement => {
  const accent = useAccentColors(color);
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-1"
      style={{ backgroundColor: accent.surface }}
    >
      {hasDot && (
        <View
          className="size-2 rounded-full"
          style={{ backgroundColor: accent.solid }}
        />
      )}
      <Text
        variant="caption"
        numberOfLines={1}
        className="shrink font-medium"
        style={{ color: accent.text }}
      >
        {label}
      </Text>
    </View>
  );
};
