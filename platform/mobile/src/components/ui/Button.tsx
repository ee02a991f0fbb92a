import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { cn } from '../../lib/cn';
import { useTheme } from '../../theme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const VARIANTS = {
  primary: { surface: 'bg-primary', token: 'primary-foreground' },
  outline: { surface: 'border border-border bg-card', token: 'foreground' },
  muted: { surface: 'bg-muted', token: 'foreground' },
  ghost: { surface: 'bg-transparent', token: 'muted-foreground' },
  destructive: { surface: 'bg-destructive', token: 'primary-foreground' },
  destructiveOutline: {
    surface: 'border border-border bg-card',
    token: 'destructive',
  },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

type ButtonProps = {
  label: string;
  onPress: () => void;
  /** Replaces label for screen readers. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Positions the button, for example flex-1 or self-start. */
  className?: string;
};

export const Button = ({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactElement => {
  const { surface, token } = VARIANTS[variant];
  const color = useTheme().colors[token];
  const isLarge = size === 'large';
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={cn('min-h-11 justify-center', className)}
    >
      <View
        className={cn(
          'flex-row items-center justify-center gap-2 rounded-full py-2',
          isLarge ? 'min-h-[52px] px-6' : 'min-h-10 px-4',
          surface,
          isDisabled && 'opacity-40',
        )}
      >
        {isBusy && <ActivityIndicator aria-hidden color={color} />}
        {icon && !isBusy && (
          <Icon icon={icon} size={isLarge ? 20 : 17} token={token} />
        )}
        <Text
          variant={isLarge ? 'body' : 'control'}
          className="shrink text-center font-semibold"
          style={{ color }}
        >
          {label}
        </Text>
      </View>
    </PressableScale>
  );
};
