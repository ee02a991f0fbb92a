import type { ReactElement } from 'react';
import { View } from 'react-native';

type CircleClusterProps = {
  left: ReactElement;
  center: ReactElement;
  right: ReactElement;
};

/** The illustration of a first-use state: one circle in front of two others. */
export const CircleCluster = ({
  left,
  center,
  right,
}: CircleClusterProps): ReactElement => (
  <View className="flex-row items-end">
    {left}
    <View className="z-10 -mx-3 rounded-full bg-background p-1">{center}</View>
    {right}
  </View>
);
