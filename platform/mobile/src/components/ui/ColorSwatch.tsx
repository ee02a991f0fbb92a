import { colord } from 'colord';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../../theme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const LIGHT_COLOR_BRIGHTNESS = 0.62;

type ColorSwatchProps = {
  label: string;
  color: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
};

export const ColorSwatch = ({
  label,
  color,
  isSelected,
  onPress,
  icon = isSelected ? Check : undefined,
}: ColorSwatchProps): ReactElement => {
  const { colors } =
    colord(color).brightness() > LIGHT_COLOR_BRIGHTNESS
      ? LIGHT_THEME
      : DARK_THEME;
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <View
        className="size-12 rounded-full border-2 p-[3px]"
        style={{ borderColor: isSelected ? color : 'transparent' }}
      >
        <View
          className="flex-1 items-center justify-center rounded-full"
          style={{ backgroundColor: color }}
        >
          {icon && <Icon icon={icon} size={18} color={colors.foreground} />}
        </View>
      </View>
    </PressableScale>
  );
};
