import { sortByName } from '@withal/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { cn } from '../../lib/cn';
import { formatTotalDuration } from '../../lib/quantities';
import { MemberAvatar } from '../members/MemberAvatar';
import { Text } from '../ui';
import type { PairEntry } from './rankings';

type PairRowProps = { entry: PairEntry };

export const PairRow = ({ entry }: PairRowProps): ReactElement => {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutMetrics();
  const members = sortByName(entry.members);
  const [first, second] = members.map(({ name }) => name);
  const name = t('insights.rankings.coFrontPairs.names', { first, second });
  const value = formatTotalDuration(entry.durationMs);
  return (
    <View
      accessible
      role="group"
      aria-label={t('insights.memberFigure', { name, value })}
      className="min-h-12 flex-row items-center gap-2.5 py-1.5"
    >
      <View className="flex-row pl-2">
        {members.map((member) => (
          <View key={member.id} className="-ml-2.5 rounded-full bg-card p-0.5">
            <MemberAvatar member={member} size={32} />
          </View>
        ))}
      </View>
      <View
        className={cn(
          'flex-1',
          !isLargeText && 'flex-row items-center justify-between gap-2',
        )}
      >
        {/* Each name is truncated separately, so a long one cannot hide the other. */}
        <View
          className={cn(
            'flex-row flex-wrap',
            isLargeText ? 'gap-x-1.5' : 'flex-1 gap-x-1',
          )}
        >
          <Text variant="label" numberOfLines={1} className="max-w-full">
            {first}
          </Text>
          <Text variant="label" numberOfLines={1} className="max-w-full">
            {t('insights.rankings.coFrontPairs.secondName', { second })}
          </Text>
        </View>
        <Text variant="label" className="shrink-0 text-muted-foreground">
          {value}
        </Text>
      </View>
    </View>
  );
};
