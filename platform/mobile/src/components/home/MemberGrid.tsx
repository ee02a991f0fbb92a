import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import type { MemberOverview } from '@withal/common';
import { searchMembers } from '@withal/core/members';
import Moon from 'lucide-react-native/icons/moon';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useLayoutMetrics, type MemberIndex } from '../../hooks';
import { ScreenList } from '../layout';
import { NoMemberResults } from '../members/NoMemberResults';
import { EmptyState, IconCircle, SearchField } from '../ui';
import { FrontingOverview } from './FrontingOverview';
import { HomeNotices } from './HomeNotices';
import { MemberTile } from './MemberTile';

const renderTile: ListRenderItem<MemberOverview> = ({ item }) => (
  <MemberTile member={item} />
);

type MemberGridProps = { memberIndex: MemberIndex };

export const MemberGrid = ({
  memberIndex: { members, membersById },
}: MemberGridProps): ReactElement => {
  const { t } = useTranslation();
  const { isCompact } = useLayoutMetrics();
  const listRef = useRef<FlashListRef<MemberOverview>>(null);
  useScrollToTop(listRef);

  const [query, setQuery] = useState('');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isSearching = query.trim() !== '';
  const visibleMembers = useMemo(
    () =>
      isSearching
        ? searchMembers(members, query)
        : members.filter(({ isDormant }) => !isDormant),
    [isSearching, members, query],
  );

  const closeSearch = (): void => {
    Keyboard.dismiss();
    setIsSearchOpen(false);
  };

  // A search hides the overview, so that its results are above the keyboard.
  const hasOverview = !isSearchOpen && !isSearching;
  const header = (
    <View className="gap-3 pb-2">
      {hasOverview && <HomeNotices />}
      {hasOverview && <FrontingOverview membersById={membersById} />}
      <SearchField
        label={t('members.search')}
        value={query}
        onChangeText={setQuery}
        onFocus={() => setIsSearchOpen(true)}
        onClear={isSearchOpen ? closeSearch : undefined}
      />
    </View>
  );
  const emptyState = isSearching ? (
    <NoMemberResults />
  ) : (
    <EmptyState
      illustration={<IconCircle icon={Moon} size={64} />}
      title={t('home.allResting.title')}
      message={t('home.allResting.message')}
    />
  );

  return (
    <ScreenList
      ref={listRef}
      data={visibleMembers}
      numColumns={isCompact ? 3 : 4}
      keyExtractor={({ id }) => id}
      renderItem={renderTile}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
};
