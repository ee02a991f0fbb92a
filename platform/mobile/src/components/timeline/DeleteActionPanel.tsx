import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon, Text } from '../ui';

const FADE_DISTANCE = 40;

type DeleteActionPanelProps = {
  /** The row's horizontal offset, which is negative during a swipe. */
  translation: SharedValue<number>;
};

/** Lies behind a row. Transparent at rest, or it would outline the corners. */
export const DeleteActionPanel = ({
  translation,
}: DeleteActionPanelProps): ReactElement => {
  const { t } = useTranslation();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.abs(translation.get()) / FADE_DISTANCE),
  }));
  return (
    <Animated.View aria-hidden style={[{ flex: 1 }, fadeStyle]}>
      <View className="flex-1 flex-row items-center justify-end gap-2 rounded-card bg-destructive px-5">
        <Icon icon={Trash2} token="primary-foreground" />
        <Text variant="control" className="text-primary-foreground">
          {t('common.delete')}
        </Text>
      </View>
    </Animated.View>
  );
};
