import type { MemberOverview, Session } from '@withal/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useClockValue } from '../../hooks';
import { formatDuration } from '../../lib/quantities';
import { useAccentColors, useTheme } from '../../theme';
import { useFrontingToggle } from '../fronting';
import { Switch, Text } from '../ui';

type MemberFrontToggleProps = {
  member: MemberOverview;
  openSession: Session | null;
};

export const MemberFrontToggle = ({
  member,
  openSession,
}: MemberFrontToggleProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const accent = useAccentColors(member.color);
  const toggleMember = useFrontingToggle();
  const isFronting = openSession !== null;
  const status = useClockValue((now) =>
    isFronting
      ? t('members.detail.frontingFor', {
          duration: formatDuration(now - openSession.startAt),
        })
      : t('members.detail.notFronting'),
  );
  return (
    <View
      className="flex-row items-center gap-3 rounded-[28px] py-1.5 pl-5 pr-4"
      style={{ backgroundColor: isFronting ? accent.surface : colors.muted }}
    >
      <View className="flex-1 py-1.5">
        <Text
          className="font-semibold"
          style={{ color: isFronting ? accent.text : colors.foreground }}
        >
          {status}
        </Text>
        {member.isDormant && !isFronting && (
          <Text variant="caption">{t('members.detail.restingHint')}</Text>
        )}
      </View>
      <Switch
        label={t('fronting.toggleLabel', { name: member.name })}
        isOn={isFronting}
        color={accent.solid}
        onChange={() => toggleMember(member)}
      />
    </View>
  );
};
