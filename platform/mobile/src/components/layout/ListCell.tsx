import {
  createContext,
  useContext,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';

/** A ref, so that the handler of an unmounted cell reads the current count. */
export const ItemCountContext = createContext<RefObject<number>>({
  current: 0,
});

type ListCellProps = ViewProps & { index: number; ref?: Ref<View> };

/**
 * Drops a layout event that arrives after its row was removed. FlashList 2.3
 * throws "index out of bounds" for one, outside any error boundary.
 */
export const ListCell = ({
  index,
  onLayout,
  ...viewProps
}: ListCellProps): ReactElement => {
  const itemCountRef = useContext(ItemCountContext);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (index < itemCountRef.current) onLayout?.(event);
      }}
    />
  );
};
