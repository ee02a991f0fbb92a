import type { MemberOverview } from '@withal/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { CheckMark, Text } from '../ui';
import { MemberSummary } from './MemberSummary';

type MemberPickerRowProps = {
  member: MemberOverview;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
};

export const MemberPickerRow = ({
  member,
  role,
  isSelected,
  onPress,
}: MemberPickerRowProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <MemberSummary member={member}>
        {member.isDormant && (
          <Text variant="caption">{t('members.resting')}</Text>
        )}
      </MemberSummary>
      <CheckMark isChecked={isSelected} />
    </Pressable>
  );
};
