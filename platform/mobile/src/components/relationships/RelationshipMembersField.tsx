import type { MemberOverview } from '@withal/common';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useMemberPicker } from '../../hooks';
import { useAccentColors } from '../../theme';
import { MemberSummary } from '../members/MemberSummary';
import { Card, FieldError, Icon, IconCircle, Text } from '../ui';

type RelationshipMembersFieldProps = {
  member: MemberOverview;
  label: string;
  otherMember: MemberOverview | undefined;
  hasError: boolean;
  onChange: (otherMemberId: string) => void;
};

/** Reads as a sentence from top to bottom: member, label, otherMember. */
export const RelationshipMembersField = ({
  member,
  label,
  otherMember,
  hasError,
  onChange,
}: RelationshipMembersFieldProps): ReactElement => {
  const { t } = useTranslation();
  const accent = useAccentColors(member.color);
  const openMemberPicker = useMemberPicker();

  const pickOtherMember = (): void =>
    openMemberPicker(
      {
        title: t('relationships.editor.chooseMember'),
        mode: 'single',
        selectedIds: otherMember ? [otherMember.id] : [],
        excludedIds: [member.id],
      },
      ([memberId]) => {
        if (memberId) onChange(memberId);
      },
    );

  return (
    <Card className="gap-3">
      <View className="flex-row">
        <MemberSummary member={member} />
      </View>
      <View className="flex-row items-center gap-3">
        <View className="w-[46px] items-center">
          <Icon icon={ArrowDown} color={accent.text} />
        </View>
        <Text variant="title" className="flex-1" style={{ color: accent.text }}>
          {label}
        </Text>
      </View>
      <Pressable
        role="button"
        accessibilityHint={
          otherMember && t('relationships.editor.changeMemberHint')
        }
        onPress={pickOtherMember}
        className="-mx-2 -mb-2 flex-row items-center gap-3 rounded-field bg-background p-2 active:opacity-60"
      >
        {otherMember ? (
          <MemberSummary member={otherMember} />
        ) : (
          <>
            <IconCircle icon={UserRoundPlus} size={46} />
            <Text className="flex-1 font-semibold">
              {t('relationships.editor.chooseMember')}
            </Text>
          </>
        )}
        <Icon icon={ChevronRight} size={18} token="muted-foreground" />
      </Pressable>
      {hasError && (
        <FieldError message={t('relationships.editor.memberRequired')} />
      )}
    </Card>
  );
};
