import type { MemberOverview } from '@withal/common';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { Text } from '../ui';
import { formatPronounsAndRole } from './formatPronounsAndRole';
import { MemberAvatar } from './MemberAvatar';

type MemberSummaryProps = PropsWithChildren<{ member: MemberOverview }>;

/** The avatar, name, pronouns and role of a list row. Children go below them. */
export const MemberSummary = ({
  member,
  children,
}: MemberSummaryProps): ReactElement => {
  const { isLargeText } = useLayoutMetrics();
  const details = formatPronounsAndRole(member);
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <MemberAvatar member={member} size={46} />
      <View className="flex-1">
        <Text numberOfLines={2} className="font-semibold">
          {member.name}
        </Text>
        {details !== '' && (
          <Text variant="caption" numberOfLines={isLargeText ? 2 : 1}>
            {details}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
};
