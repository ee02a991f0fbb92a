import type { ReactElement } from 'react';
import { View } from 'react-native';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  fraction: number;
};

export const ProgressBar = ({
  label,
  fraction,
}: ProgressBarProps): ReactElement => {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2.5 w-full overflow-hidden rounded-full bg-border"
    >
      <View
        className="h-full min-w-2.5 rounded-full bg-primary"
        style={{ width: `${percentage}%` }}
      />
    </View>
  );
};
