import { HOUR_MS, MINUTE_MS } from '@withal/common';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClockValue, useDateFormatter } from '../../hooks';
import { Text } from '../ui';

type LastFrontedTimeProps = { endAt: number };

export const LastFrontedTime = ({
  endAt,
}: LastFrontedTimeProps): ReactElement => {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const time = useClockValue((now) => {
    const minutes = Math.floor((now - endAt) / MINUTE_MS);
    const hours = Math.floor((now - endAt) / HOUR_MS);
    if (minutes < 1) return t('members.list.justNow');
    if (hours < 1) return t('members.list.minutesAgo', { count: minutes });
    if (!isSameDay(endAt, now)) return formatDay(endAt);
    return t('members.list.hoursAgo', { count: hours });
  });
  return (
    <Text
      variant="caption"
      aria-label={t('members.list.lastFronted', { time })}
    >
      {time}
    </Text>
  );
};
