import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorToken } from '../../theme';

type IconProps = {
  icon: LucideIcon;
  size?: number;
  token?: ColorToken;
  /** A shade of a member's or group's colour. Overrides token. */
  color?: string;
};

/** Decorative: the control around it carries the label. */
export const Icon = ({
  icon: Glyph,
  size = 20,
  token = 'foreground',
  color,
}: IconProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors[token]} />
    </View>
  );
};
