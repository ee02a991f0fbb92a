import {
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  type SwipeableProps,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { DeleteActionPanel } from './DeleteActionPanel';

// Distances in points. Both are large enough that a vertical scroll misses them.
const ACTIVATION_DISTANCE = 24;
const DELETE_DISTANCE = 110;

// A row that still exists after this delay failed to delete, and slides back.
const CLOSE_DELAY_MS = 500;

const renderPanel: SwipeableProps['renderRightActions'] = (
  _progress,
  translation,
) => <DeleteActionPanel translation={translation} />;

type SwipeToDeleteProps = PropsWithChildren<{
  /** Identifies the record, since the list reuses this component for others. */
  recyclingKey: string;
  onDelete: () => void;
}>;

export const SwipeToDelete = ({
  recyclingKey,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement => {
  const swipeableRef = useRef<SwipeableMethods>(null);
  useLayoutEffect(() => {
    swipeableRef.current?.reset();
  }, [recyclingKey]);

  const deleteRow = (): void => {
    onDelete();
    setTimeout(() => swipeableRef.current?.close(), CLOSE_DELAY_MS);
  };

  return (
    <Swipeable
      ref={swipeableRef}
      dragOffsetFromLeft={ACTIVATION_DISTANCE}
      dragOffsetFromRight={-ACTIVATION_DISTANCE}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderPanel}
      onSwipeableOpen={deleteRow}
    >
      <View className="rounded-card bg-background">{children}</View>
    </Swipeable>
  );
};
