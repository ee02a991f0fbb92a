import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getAccentColors, useTheme } from '../../theme';
import { Icon } from './Icon';

type IconCircleProps = {
  icon: LucideIcon;
  size?: number;
  /** A palette or group colour. The circle is neutral without one. */
  color?: string;
};

export const IconCircle = ({
  icon,
  size = 44,
  color,
}: IconCircleProps): ReactElement => {
  const theme = useTheme();
  const accent = color ? getAccentColors(color, theme) : undefined;
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: accent?.avatar ?? theme.colors.muted,
      }}
    >
      <Icon icon={icon} size={Math.round(size * 0.44)} color={accent?.text} />
    </View>
  );
};
