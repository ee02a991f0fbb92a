import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  updateTimelineFilter,
  useTimelineStore,
} from '../../stores/timelineStore';
import { SearchField } from '../ui';

const DEBOUNCE_MS = 250;

export const TimelineSearchField = (): ReactElement => {
  const { t } = useTranslation();
  const searchQuery = useTimelineStore(({ filter }) => filter.searchQuery);
  const [text, setText] = useState(searchQuery);

  useEffect(() => {
    if (text === searchQuery) return;
    const timerId = setTimeout(
      () => updateTimelineFilter({ searchQuery: text }),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timerId);
  }, [searchQuery, text]);

  return (
    <SearchField
      label={t('timeline.search')}
      value={text}
      onChangeText={setText}
      autoFocus
    />
  );
};
