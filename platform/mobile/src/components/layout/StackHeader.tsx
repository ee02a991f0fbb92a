import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { IconButton, Text } from '../ui';

const EXIT_ICONS = { back: ChevronLeft, close: X };

type StackHeaderProps = PropsWithChildren<{
  title?: string;
  exit?: keyof typeof EXIT_ICONS;
}>;

/** The header of a stack screen. Its children are the trailing actions. */
export const StackHeader = ({
  title,
  exit = 'back',
  children,
}: StackHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTitleBelow = useLayoutMetrics().isLargeText && !!children;
  // A second tap before the next render must not also close the screen below.
  const goBack = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  const heading = title !== undefined && (
    <Text role="heading" variant="title" numberOfLines={2}>
      {title}
    </Text>
  );
  return (
    <View className="gap-1 px-5 pb-2 pt-1.5">
      <View className="flex-row items-center gap-3">
        <IconButton
          icon={EXIT_ICONS[exit]}
          label={t(`common.${exit}`)}
          onPress={goBack}
        />
        <View className="flex-1">{!isTitleBelow && heading}</View>
        {children}
      </View>
      {isTitleBelow && heading}
    </View>
  );
};
