import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccentColors } from '../../theme';
import { PressableScale, Text } from '../ui';

const EMOJI_STYLE = { fontSize: 22, lineHeight: 30 };

type EmojiOptionProps = {
  emoji: string;
  color: string;
  isSelected: boolean;
  onPress: () => void;
};

export const EmojiOption = ({
  emoji,
  color,
  isSelected,
  onPress,
}: EmojiOptionProps): ReactElement => {
  const accent = useAccentColors(color);
  return (
    <PressableScale
      role="radio"
      aria-label={emoji}
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-1 p-1"
    >
      <View
        className="aspect-square items-center justify-center rounded-full border-2"
        style={{
          backgroundColor: isSelected ? accent.avatar : accent.surface,
          borderColor: isSelected ? accent.solid : accent.surface,
        }}
      >
        <Text allowFontScaling={false} style={EMOJI_STYLE}>
          {emoji}
        </Text>
      </View>
    </PressableScale>
  );
};
