import { DAY_MS } from '@withal/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClockValue, useDateFormatter } from '../../hooks';
import { formatDuration } from '../../lib/quantities';
import { Text } from '../ui';

type FrontingDurationProps = {
  startAt: number;
  color: string;
  layout: 'narrow' | 'regular' | 'tall';
};

/** The only part of a fronter chip that re-renders as time passes. */
export const FrontingDuration = ({
  startAt,
  color,
  layout,
}: FrontingDurationProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormatter();
  const text = useClockValue((now) =>
    t(`fronting.duration.${layout}`, {
      duration: formatDuration(now - startAt),
      start: now - startAt < DAY_MS ? formatTime(startAt) : formatDate(startAt),
    }),
  );
  return (
    <Text
      variant="label"
      numberOfLines={layout === 'tall' ? 2 : 1}
      style={{ color }}
    >
      {text}
    </Text>
  );
};
