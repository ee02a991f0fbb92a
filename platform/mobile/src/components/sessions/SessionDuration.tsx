import type { SessionTimes } from '@withal/core/sessions';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDuration } from '../../lib/quantities';
import { useAccentColors } from '../../theme';
import { Text } from '../ui';
import { ElapsedTime } from './ElapsedTime';

const getCaption = ({ startAt, endAt }: SessionTimes): string => {
  if (endAt === null) return t('sessions.editor.openDuration');
  return endAt > startAt
    ? t('sessions.editor.duration')
    : t('sessions.editor.noDuration');
};

type SessionDurationProps = { times: SessionTimes; color: string };

export const SessionDuration = ({
  times,
  color,
}: SessionDurationProps): ReactElement => {
  const accent = useAccentColors(color);
  const { startAt, endAt } = times;
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-2 py-3">
      <Text variant="display">
        {endAt === null ? (
          <ElapsedTime startAt={startAt} />
        ) : (
          formatDuration(Math.max(endAt - startAt, 0))
        )}
      </Text>
      <Text
        variant="control"
        className="font-medium"
        style={{ color: accent.text }}
      >
        {getCaption(times)}
      </Text>
    </View>
  );
};
