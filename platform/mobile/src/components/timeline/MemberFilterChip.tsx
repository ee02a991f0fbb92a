import type { MemberOverview } from '@withal/common';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberPicker } from '../../hooks';
import {
  updateTimelineFilter,
  useTimelineStore,
} from '../../stores/timelineStore';
import { Chip } from '../ui';

type MemberFilterChipProps = { membersById: Map<string, MemberOverview> };

export const MemberFilterChip = ({
  membersById,
}: MemberFilterChipProps): ReactElement => {
  const { t } = useTranslation();
  const openMemberPicker = useMemberPicker();
  const selectedIds = useTimelineStore(({ filter }) => filter.memberIds);

  // A permanently deleted member would otherwise remain as an unnamed filter.
  useEffect(() => {
    const memberIds = selectedIds.filter((id) => membersById.has(id));
    if (memberIds.length < selectedIds.length)
      updateTimelineFilter({ memberIds });
  }, [membersById, selectedIds]);

  const members = selectedIds.flatMap((id) => membersById.get(id) ?? []);
  const onlyMember = members.length === 1 ? members[0] : undefined;
  const selection =
    members.length > 1
      ? t('timeline.members.count', { count: members.length })
      : (onlyMember?.name ?? t('timeline.members.everyone'));

  return (
    <Chip
      label={selection}
      accessibilityLabel={t('timeline.members.label', { selection })}
      isSelected={members.length > 0}
      dotColor={onlyMember?.color}
      trailingIcon={ChevronDown}
      onPress={() =>
        openMemberPicker(
          { title: t('timeline.members.title'), mode: 'multiple', selectedIds },
          (memberIds) => updateTimelineFilter({ memberIds }),
        )
      }
    />
  );
};
