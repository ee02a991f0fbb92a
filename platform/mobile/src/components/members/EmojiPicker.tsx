import { findEmoji } from '@withal/core/members';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text, TextField } from '../ui';
import { EmojiOption } from './EmojiOption';

const SUGGESTION_ROWS = [
  ['🌿', '🌻', '🌸', '🍄', '🌲', '🍁'],
  ['🌙', '⭐', '☀️', '🌈', '🌊', '🔥'],
  ['🦊', '🐺', '🐱', '🐶', '🐰', '🐻'],
  ['🐝', '🦋', '🐢', '🦉', '🐙', '🐉'],
  ['🧸', '🎨', '🎧', '📚', '🛡️', '💎'],
];

type EmojiPickerProps = {
  value: string | null;
  color: string;
  isHiddenByPhoto: boolean;
  onChange: (emoji: string | null) => void;
};

export const EmojiPicker = ({
  value,
  color,
  isHiddenByPhoto,
  onChange,
}: EmojiPickerProps): ReactElement => {
  const { t } = useTranslation();
  // Other text stays in the input, since keyboards suggest emoji for a word.
  const [text, setText] = useState('');

  const changeText = (nextText: string): void => {
    const emoji = findEmoji(nextText);
    if (emoji) onChange(emoji);
    else setText(nextText);
  };

  return (
    <Card className="gap-3 pt-2.5">
      <View
        role="radiogroup"
        aria-label={t('members.emoji.suggestions')}
        className="-mx-2.5"
      >
        {SUGGESTION_ROWS.map((row, rowIndex) => (
          <View key={rowIndex} className="flex-row">
            {row.map((emoji) => (
              <EmojiOption
                key={emoji}
                emoji={emoji}
                color={color}
                isSelected={emoji === value}
                onPress={() => onChange(emoji)}
              />
            ))}
          </View>
        ))}
      </View>
      <TextField
        label={t('members.emoji.input')}
        value={text}
        onChangeText={changeText}
        hint={text === '' ? undefined : t('members.emoji.inputHint')}
        autoCapitalize="none"
        returnKeyType="done"
      />
      {isHiddenByPhoto && (
        <Text variant="caption">{t('members.emoji.hiddenByPhoto')}</Text>
      )}
      {value !== null && (
        <Button
          label={t('members.emoji.remove')}
          variant="muted"
          size="small"
          onPress={() => onChange(null)}
        />
      )}
    </Card>
  );
};
