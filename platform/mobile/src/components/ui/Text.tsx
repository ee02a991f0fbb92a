import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { cn } from '../../lib/cn';
import { TYPOGRAPHY } from '../../theme';

const VARIANT_CLASSES = {
  hero: 'font-serif text-hero',
  display: 'font-serif text-display',
  title: 'font-serif text-title',
  body: 'font-regular text-body',
  label: 'font-medium text-label',
  control: 'font-semibold text-control',
  caption: 'font-regular text-caption text-muted-foreground',
  axis: 'font-regular text-axis text-muted-foreground',
};

export type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANT_CLASSES;
};

export const Text = ({
  variant = 'body',
  className,
  ...props
}: TextProps): ReactElement => (
  <NativeText
    maxFontSizeMultiplier={TYPOGRAPHY[variant].maxScale}
    className={cn('text-foreground', VARIANT_CLASSES[variant], className)}
    {...props}
  />
);
