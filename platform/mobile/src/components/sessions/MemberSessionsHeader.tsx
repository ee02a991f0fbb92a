import type { MemberOverview } from '@withal/common';
import { getMemberTotals } from '@withal/core/sessions';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCoreContext, useQuery } from '../../hooks';
import { formatTotalDuration } from '../../lib/quantities';
import { useAccentColors } from '../../theme';
import { MemberAvatar } from '../members/MemberAvatar';
import { Text } from '../ui';

type MemberSessionsHeaderProps = { member: MemberOverview };

export const MemberSessionsHeader = ({
  member,
}: MemberSessionsHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const { clock, database } = useCoreContext();
  const accent = useAccentColors(member.color);
  const { data: totals } = useQuery(
    useCallback(
      () => getMemberTotals(database, member.id, clock.getTime()),
      [clock, database, member.id],
    ),
  );
  return (
    <View
      className="mt-1 flex-row items-center gap-3 rounded-card p-4"
      style={{ backgroundColor: accent.surface }}
    >
      <MemberAvatar member={member} size={56} />
      <View className="flex-1">
        <Text variant="title" numberOfLines={2}>
          {member.name}
        </Text>
        {totals && (
          <Text
            variant="control"
            className="font-medium"
            style={{ color: accent.text }}
          >
            {t('sessions.history.totals', {
              sessions: t('sessions.count', { count: totals.sessionCount }),
              duration: formatTotalDuration(totals.frontTimeMs),
            })}
          </Text>
        )}
      </View>
    </View>
  );
};
