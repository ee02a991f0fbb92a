import type { MemberOverview } from '@withal/common';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { useOpenSessions } from '../../stores/fronterStore';
import { PAGE_MARGIN, TYPOGRAPHY } from '../../theme';
import { FronterChip, type Fronter } from './FronterChip';
import { NoFrontersCard } from './NoFrontersCard';

const CHIP_GAP = 8;
const CHIP_VERTICAL_PADDING = 28;
const ROW_COUNT = 2;
// Leaves the next column visible, which shows that the rows scroll.
const COLUMN_WIDTH_FRACTION = 0.76;

const getChipHeight = (fontScale: number): number =>
  [TYPOGRAPHY.title, TYPOGRAPHY.label].reduce(
    (height, { lineHeight, maxScale }) =>
      height + lineHeight * Math.min(fontScale, maxScale),
    CHIP_VERTICAL_PADDING,
  );

const splitIntoColumns = (fronters: Fronter[]): Fronter[][] =>
  Array.from({ length: Math.ceil(fronters.length / ROW_COUNT) }, (_, index) =>
    fronters.slice(index * ROW_COUNT, (index + 1) * ROW_COUNT),
  );

type FronterAreaProps = { membersById: Map<string, MemberOverview> };

/** Has one height for any number of fronters, so the grid below never moves. */
export const FronterArea = ({
  membersById,
}: FronterAreaProps): ReactElement => {
  const { width, fontScale, isCompact } = useLayoutMetrics();
  const fronters = useOpenSessions().flatMap((session) => {
    const member = membersById.get(session.memberId);
    return member ? [{ member, session }] : [];
  });
  const chipHeight = getChipHeight(fontScale);
  const areaHeight = ROW_COUNT * chipHeight + CHIP_GAP;

  if (fronters.length <= ROW_COUNT) {
    const isSingle = fronters.length === 1;
    const wideLayout = isSingle ? 'tall' : 'regular';
    return (
      <View style={{ height: areaHeight, gap: CHIP_GAP }}>
        {fronters.length === 0 && <NoFrontersCard />}
        {fronters.map((fronter) => (
          <FronterChip
            key={fronter.session.id}
            fronter={fronter}
            height={isSingle ? areaHeight : chipHeight}
            layout={isCompact ? 'narrow' : wideLayout}
          />
        ))}
      </View>
    );
  }

  return (
    <View className="-mx-5" style={{ height: areaHeight }}>
      <FlatList
        horizontal
        data={splitIntoColumns(fronters)}
        initialNumToRender={2}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          paddingHorizontal: PAGE_MARGIN,
          gap: CHIP_GAP,
        }}
        renderItem={({ item: column }) => (
          <View style={{ width: width * COLUMN_WIDTH_FRACTION, gap: CHIP_GAP }}>
            {column.map((fronter) => (
              <FronterChip
                key={fronter.session.id}
                fronter={fronter}
                height={chipHeight}
                layout="narrow"
              />
            ))}
          </View>
        )}
      />
    </View>
  );
};
