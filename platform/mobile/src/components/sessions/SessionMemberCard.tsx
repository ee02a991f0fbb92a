import type { MemberOverview } from '@withal/common';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useLayoutMetrics, useMemberPicker } from '../../hooks';
import { useAccentColors } from '../../theme';
import { MemberAvatar } from '../members/MemberAvatar';
import { Icon, IconCircle, Text } from '../ui';

type SessionMemberCardProps = PropsWithChildren<{
  member: MemberOverview | undefined;
  color: string;
  onChange: (memberId: string) => void;
}>;

/** The member field on a tinted card. Children go below it. */
export const SessionMemberCard = ({
  member,
  color,
  onChange,
  children,
}: SessionMemberCardProps): ReactElement => {
  const { t } = useTranslation();
  const accent = useAccentColors(color);
  const openMemberPicker = useMemberPicker();
  const { isCompact, isLargeText } = useLayoutMetrics();
  const avatarSize = isCompact ? 46 : 56;

  const pickMember = (): void =>
    openMemberPicker(
      {
        title: t('sessions.editor.chooseMember'),
        mode: 'single',
        selectedIds: member ? [member.id] : [],
      },
      ([memberId]) => {
        if (memberId) onChange(memberId);
      },
    );

  return (
    <View
      className="rounded-card px-4"
      style={{ backgroundColor: accent.surface }}
    >
      <Pressable
        role="button"
        onPress={pickMember}
        className="flex-row items-center gap-3 py-4 active:opacity-60"
      >
        {member ? (
          <MemberAvatar member={member} size={avatarSize} />
        ) : (
          <IconCircle icon={UserRound} size={avatarSize} color={color} />
        )}
        <View className="flex-1">
          <Text variant="title" numberOfLines={2}>
            {member?.name ?? t('sessions.editor.chooseMember')}
          </Text>
          <Text
            variant="control"
            className="font-medium"
            style={{ color: accent.text }}
          >
            {t(
              member
                ? 'sessions.editor.changeMemberHint'
                : 'sessions.editor.chooseMemberHint',
            )}
          </Text>
        </View>
        {!isLargeText && <Icon icon={ChevronRight} color={accent.text} />}
      </Pressable>
      <View className="h-px" style={{ backgroundColor: accent.avatar }} />
      {children}
    </View>
  );
};
