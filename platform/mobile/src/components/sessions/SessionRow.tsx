import { useNavigation } from '@react-navigation/native';
import type { Session } from '@withal/common';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDateFormatter, useLayoutMetrics } from '../../hooks';
import { formatDuration } from '../../lib/quantities';
import { Icon, Text } from '../ui';
import { ElapsedTime } from './ElapsedTime';
import { formatSessionTimes } from './formatSessionTimes';

type SessionRowProps = { session: Session };

export const SessionRow = ({ session }: SessionRowProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const { isLargeText } = useLayoutMetrics();
  const { id, startAt, endAt } = session;
  const duration = (
    <Text variant="label">
      {endAt === null ? (
        <ElapsedTime startAt={startAt} />
      ) : (
        formatDuration(endAt - startAt)
      )}
    </Text>
  );
  return (
    <Pressable
      role="button"
      accessibilityHint={t('fronting.editSessionHint')}
      onPress={() => navigation.navigate('SessionEditor', { sessionId: id })}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="label">{formatter.formatDay(startAt)}</Text>
        <Text variant="caption">{formatSessionTimes(session, formatter)}</Text>
        {isLargeText && duration}
      </View>
      {!isLargeText && duration}
      {!isLargeText && (
        <Icon icon={ChevronRight} size={18} token="muted-foreground" />
      )}
    </Pressable>
  );
};
