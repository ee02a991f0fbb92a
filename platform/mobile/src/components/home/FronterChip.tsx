import { useNavigation } from '@react-navigation/native';
import type { MemberOverview, Session } from '@withal/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useAccentColors } from '../../theme';
import { useFrontingToggle } from '../fronting';
import { MemberAvatar } from '../members/MemberAvatar';
import { Switch, Text } from '../ui';
import { FrontingDuration } from './FrontingDuration';

const AVATAR_SIZES = { narrow: 48, regular: 54, tall: 88 };

export type Fronter = { member: MemberOverview; session: Session };

type FronterChipProps = {
  fronter: Fronter;
  height: number;
  layout: keyof typeof AVATAR_SIZES;
};

export const FronterChip = ({
  fronter: { member, session },
  height,
  layout,
}: FronterChipProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accent = useAccentColors(member.color);
  const toggleMember = useFrontingToggle();
  const isTall = layout === 'tall';
  return (
    <Animated.View
      entering={FadeIn.duration(200)}
      exiting={FadeOut.duration(150)}
    >
      <View
        className="flex-row items-center gap-2 rounded-[38px] pr-4"
        style={{ height, backgroundColor: accent.surface }}
      >
        <Pressable
          role="button"
          accessibilityHint={t('fronting.editSessionHint')}
          onPress={() =>
            navigation.navigate('SessionEditor', { sessionId: session.id })
          }
          className="flex-1 flex-row items-center gap-3 self-stretch active:opacity-60"
        >
          <View className={isTall ? 'pl-5 pr-1' : 'pl-3'}>
            <MemberAvatar member={member} size={AVATAR_SIZES[layout]} />
          </View>
          <View className="flex-1">
            <Text variant="title" numberOfLines={isTall ? 2 : 1}>
              {member.name}
            </Text>
            <FrontingDuration
              startAt={session.startAt}
              color={accent.text}
              layout={layout}
            />
          </View>
        </Pressable>
        <Switch
          label={t('fronting.toggleLabel', { name: member.name })}
          isOn
          color={accent.solid}
          onChange={() => toggleMember(member)}
        />
      </View>
    </Animated.View>
  );
};
