import type { MemberOverview } from '@withal/common';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccentColors } from '../../theme';
import { Icon, PressableScale, Text } from '../ui';
import { MemberAvatar } from './MemberAvatar';

type MemberChipProps = { member: MemberOverview; onRemove: () => void };

/** The whole chip calls onRemove, since the cross alone is too small to tap. */
export const MemberChip = ({
  member,
  onRemove,
}: MemberChipProps): ReactElement => {
  const { t } = useTranslation();
  const accent = useAccentColors(member.color);
  return (
    <PressableScale
      aria-label={t('members.remove', { name: member.name })}
      onPress={() => onRemove()}
      className="max-w-full py-1"
    >
      <View
        className="min-h-9 flex-row items-center gap-1.5 rounded-full py-1 pl-1 pr-3"
        style={{ backgroundColor: accent.surface }}
      >
        <MemberAvatar member={member} size={28} />
        <Text
          variant="control"
          numberOfLines={1}
          className="shrink font-medium"
          style={{ color: accent.text }}
        >
          {member.name}
        </Text>
        <Icon icon={X} size={15} color={accent.text} />
      </View>
    </PressableScale>
  );
};
