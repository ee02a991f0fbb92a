import { getFirstGrapheme } from '@withal/common';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useAccentColors } from '../../theme';
import { Text } from './Text';

type AvatarProps = {
  name: string;
  color: string;
  size: number;
  emoji?: string | null;
  imageUri?: string | null;
};

/** A photo above the emoji or initial, which shows if the photo cannot load. */
export const Avatar = ({
  name,
  color,
  size,
  emoji,
  imageUri,
}: AvatarProps): ReactElement => {
  const accent = useAccentColors(color);
  const fontSize = Math.round(size * 0.46);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: accent.avatar }}
    >
      <Text
        variant="title"
        allowFontScaling={false}
        style={{
          color: accent.text,
          fontSize,
          lineHeight: Math.round(fontSize * 1.35),
        }}
      >
        {emoji || getFirstGrapheme(name.trim().toUpperCase())}
      </Text>
      {!!imageUri && (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: imageUri }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};
