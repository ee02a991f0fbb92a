import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { PAGE_MARGIN } from '../../theme';
import { ItemCountContext, ListCell } from './ListCell';
import { useBottomInset } from './useBottomInset';

const FLOATING_BUTTON_CLEARANCE = 92;

// FlashList would otherwise scroll away from rows that are inserted at the top.
const KEEP_SCROLL_OFFSET = { disabled: true };

type ScreenListProps<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
};

/** A FlashList with the page margin and space for the floating button. */
export const ScreenList = <Item,>(
  props: ScreenListProps<Item>,
): ReactElement => {
  const paddingBottom = useBottomInset() + FLOATING_BUTTON_CLEARANCE;
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        CellRendererComponent={ListCell}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        contentContainerStyle={{
          paddingHorizontal: PAGE_MARGIN,
          paddingBottom,
        }}
        {...props}
      />
    </ItemCountContext>
  );
};
