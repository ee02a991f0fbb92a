import { getDayRange } from '@withal/core/timeline';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateTimePicker, useServices } from '../../hooks';
import {
  closeTimelineSearch,
  jumpToDay,
  openTimelineSearch,
  useTimelineStore,
} from '../../stores/timelineStore';
import { TabHeader } from '../layout';
import { IconButton } from '../ui';

export const TimelineHeader = (): ReactElement => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const pickDate = useDateTimePicker();
  const { filter, isSearchOpen } = useTimelineStore();

  const chooseDay = async (): Promise<void> => {
    const at = await pickDate({
      title: t('timeline.jump.title'),
      mode: 'date',
      value:
        filter.beforeAt === null
          ? clock.getTime()
          : getDayRange(filter.beforeAt, -1).startAt,
    });
    if (at !== null) jumpToDay(at, clock.getTime());
  };

  return (
    <TabHeader title={t('common.tabs.Timeline')}>
      <IconButton
        icon={CalendarDays}
        label={t('timeline.jump.title')}
        onPress={chooseDay}
      />
      <IconButton
        icon={isSearchOpen ? X : Search}
        label={t(isSearchOpen ? 'timeline.closeSearch' : 'common.search')}
        onPress={isSearchOpen ? closeTimelineSearch : openTimelineSearch}
      />
    </TabHeader>
  );
};
