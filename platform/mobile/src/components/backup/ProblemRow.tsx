import type { BackupProblem } from '@withal/core/backup';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { Icon, Text } from '../ui';
import {
  describeProblemCause,
  describeProblemLocation,
} from './describeProblem';

type ProblemRowProps = { problem: BackupProblem };

export const ProblemRow = ({ problem }: ProblemRowProps): ReactElement => {
  const { isLargeText } = useLayoutMetrics();
  const location = describeProblemLocation(problem);
  return (
    <View accessible className="flex-row gap-3 py-3.5">
      {!isLargeText && <Icon icon={CircleAlert} token="destructive" />}
      <View className="flex-1 gap-0.5">
        {!!location && (
          <Text variant="label" className="font-semibold">
            {location}
          </Text>
        )}
        <Text variant="label" className="font-regular">
          {describeProblemCause(problem)}
        </Text>
      </View>
    </View>
  );
};
