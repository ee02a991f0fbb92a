import { useNavigation } from '@react-navigation/native';
import type { MemberOverview } from '@withal/common';
import type { SessionEntry } from '@withal/core/timeline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type AccessibilityProps } from 'react-native';
import { useDateFormatter, useLayoutMetrics } from '../../hooks';
import { cn } from '../../lib/cn';
import { formatDuration } from '../../lib/quantities';
import { MemberAvatar } from '../members/MemberAvatar';
import { Text } from '../ui';

type SessionEntryRowProps = AccessibilityProps & {
  entry: SessionEntry;
  membersById: Map<string, MemberOverview>;
};

export const SessionEntryRow = ({
  entry: { id, kind, at, session },
  membersById,
  ...accessibilityProps
}: SessionEntryRowProps): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useDateFormatter();
  const { isCompact, isLargeText } = useLayoutMetrics();
  const member = membersById.get(session.memberId);
  // Members and entries reload separately, so either can be one write behind.
  if (!member) return null;

  const time = <Text variant="caption">{formatTime(at)}</Text>;
  return (
    <Pressable
      role="button"
      accessibilityHint={t('fronting.editSessionHint')}
      onPress={() => navigation.navigate('SessionEditor', { sessionId: id })}
      className={cn(
        'min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-60',
        !isCompact && 'px-4',
      )}
      {...accessibilityProps}
    >
      <MemberAvatar member={member} size={32} />
      <View className="flex-1">
        <Text variant="label" className="font-regular text-muted-foreground">
          <Text variant="label" className="font-semibold">
            {member.name}
          </Text>{' '}
          {kind === 'sessionStart'
            ? t('timeline.session.started')
            : t('timeline.session.ended', {
                duration: formatDuration(at - session.startAt),
              })}
        </Text>
        {isLargeText && time}
      </View>
      {!isLargeText && time}
    </Pressable>
  );
};
