import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { cn } from '../../lib/cn';
import { MemberAvatar } from '../members/MemberAvatar';
import { Text } from '../ui';
import { RankedBar } from './RankedBar';
import { describeEntry, formatEntryValue, type MemberEntry } from './rankings';

type MemberBarRowProps = { entry: MemberEntry };

export const MemberBarRow = ({ entry }: MemberBarRowProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useLayoutMetrics();
  const { member, value, maxValue } = entry;
  return (
    <Pressable
      role="button"
      aria-label={describeEntry(entry)}
      onPress={() =>
        navigation.navigate('MemberDetail', { memberId: member.id })
      }
      className="min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-60"
    >
      <MemberAvatar member={member} size={32} />
      <View className="flex-1 gap-0.5">
        <View className={cn(!isLargeText && 'flex-row items-baseline gap-2')}>
          <Text
            variant="label"
            numberOfLines={isLargeText ? 2 : 1}
            className="shrink"
          >
            {member.name}
          </Text>
          {member.archivedAt !== null && (
            <Text variant="caption">{t('insights.archived')}</Text>
          )}
          <Text
            variant="label"
            className={cn(
              'text-muted-foreground',
              !isLargeText && 'ml-auto shrink-0',
            )}
          >
            {formatEntryValue(entry)}
          </Text>
        </View>
        <RankedBar color={member.color} fraction={value / maxValue} />
      </View>
    </Pressable>
  );
};
