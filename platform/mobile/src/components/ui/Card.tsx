import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from '../../lib/cn';

export const Card = ({ className, ...props }: ViewProps): ReactElement => (
  <View
    className={cn('rounded-card border border-border bg-card p-4', className)}
    {...props}
  />
);
