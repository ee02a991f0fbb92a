import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { IconCircle } from './IconCircle';
import { PressableScale } from './PressableScale';

type IconButtonProps = { icon: LucideIcon; label: string; onPress: () => void };

export const IconButton = ({
  icon,
  label,
  onPress,
}: IconButtonProps): ReactElement => (
  <PressableScale aria-label={label} onPress={() => onPress()}>
    <IconCircle icon={icon} />
  </PressableScale>
);
