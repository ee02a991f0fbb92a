import type { MemberOverview } from '@withal/common';
import type { TimelineType } from '@withal/core/timeline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  updateTimelineFilter,
  useTimelineStore,
} from '../../stores/timelineStore';
import { Chip, ChipRow } from '../ui';
import { JumpStatus } from './JumpStatus';
import { MemberFilterChip } from './MemberFilterChip';
import { TimelineSearchField } from './TimelineSearchField';

const TYPES: TimelineType[] = ['all', 'notes', 'sessions'];

type TimelineFiltersProps = { membersById: Map<string, MemberOverview> };

export const TimelineFilters = ({
  membersById,
}: TimelineFiltersProps): ReactElement => {
  const { t } = useTranslation();
  const { filter, isSearchOpen } = useTimelineStore();
  return (
    <View className="gap-1.5 px-5 pb-1">
      {isSearchOpen && <TimelineSearchField />}
      <ChipRow>
        {!isSearchOpen && (
          <View role="radiogroup" className="flex-row gap-2">
            {TYPES.map((type) => (
              <Chip
                key={type}
                role="radio"
                label={t(`timeline.types.${type}`)}
                isSelected={type === filter.type}
                onPress={() => updateTimelineFilter({ type })}
              />
            ))}
          </View>
        )}
        <MemberFilterChip membersById={membersById} />
      </ChipRow>
      {filter.beforeAt !== null && <JumpStatus beforeAt={filter.beforeAt} />}
    </View>
  );
};
