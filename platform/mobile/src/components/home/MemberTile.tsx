import { useNavigation } from '@react-navigation/native';
import type { MemberOverview } from '@withal/common';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsFronting } from '../../stores/fronterStore';
import { useAccentColors } from '../../theme';
import { useFrontingToggle } from '../fronting';
import { MemberAvatar } from '../members/MemberAvatar';
import { Icon, PressableScale, Text } from '../ui';

type MemberTileProps = { member: MemberOverview };

export const MemberTile = ({ member }: MemberTileProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accent = useAccentColors(member.color);
  const isFronting = useIsFronting(member.id);
  const toggleMember = useFrontingToggle();
  return (
    <PressableScale
      role="switch"
      aria-label={member.name}
      aria-checked={isFronting}
      accessibilityHint={t('fronting.tileHint')}
      onPress={() => toggleMember(member)}
      onLongPress={() =>
        navigation.navigate('MemberDetail', { memberId: member.id })
      }
    >
      <View className="items-center gap-1 px-0.5 py-1.5">
        <View
          className="rounded-full border-2 p-[3px]"
          style={{ borderColor: isFronting ? accent.solid : 'transparent' }}
        >
          <MemberAvatar member={member} size={62} />
          {isFronting && (
            <View className="absolute -bottom-1 -right-1 size-[26px] items-center justify-center rounded-full border-2 border-background bg-primary">
              <Icon icon={Check} size={14} token="primary-foreground" />
            </View>
          )}
        </View>
        <Text
          variant="control"
          numberOfLines={1}
          className="w-full text-center font-medium"
        >
          {member.name}
        </Text>
        {member.isDormant && <Text variant="axis">{t('members.resting')}</Text>}
      </View>
    </PressableScale>
  );
};
