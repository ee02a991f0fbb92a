import type { Group, Member } from '@withal/common';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccentColors } from '../../theme';
import { GroupTag } from '../groups/GroupTag';
import { Text } from '../ui';
import { formatPronounsAndRole } from './formatPronounsAndRole';
import { MemberAvatar } from './MemberAvatar';
import { MemberDescription } from './MemberDescription';

const MAX_DISPLAY_NAME_LENGTH = 24;

type MemberProfileProps = {
  member: Member;
  groups: Group[];
  isFronting: boolean;
};

export const MemberProfile = ({
  member,
  groups,
  isFronting,
}: MemberProfileProps): ReactElement => {
  const accent = useAccentColors(member.color);
  const details = formatPronounsAndRole(member);
  const isNameLong = member.name.length > MAX_DISPLAY_NAME_LENGTH;
  return (
    <View className="gap-2">
      <View
        className="self-center rounded-full border-2 bg-background p-[3px]"
        style={{ borderColor: isFronting ? accent.solid : 'transparent' }}
      >
        <MemberAvatar member={member} size={96} />
      </View>
      <View className="gap-0.5">
        <Text
          role="heading"
          variant={isNameLong ? 'title' : 'display'}
          className="text-center"
        >
          {member.name}
        </Text>
        {details !== '' && (
          <Text variant="label" className="text-center text-muted-foreground">
            {details}
          </Text>
        )}
      </View>
      {member.description !== null && (
        <MemberDescription description={member.description} />
      )}
      {groups.length > 0 && (
        <View className="flex-row flex-wrap justify-center gap-1.5">
          {groups.map((group) => (
            <GroupTag key={group.id} group={group} />
          ))}
        </View>
      )}
    </View>
  );
};
