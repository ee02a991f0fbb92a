import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { Icon } from './Icon';
import { TextInput } from './TextInput';

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  onFocus?: () => void;
  /** While set, the clear button is always visible and also calls this. */
  onClear?: () => void;
};

export const SearchField = ({
  label,
  onClear,
  ...inputProps
}: SearchFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { isLargeText } = useLayoutMetrics();
  return (
    <View className="flex-row items-center rounded-full bg-muted pl-4 pr-1">
      <Icon icon={Search} size={18} token="muted-foreground" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? t('common.search') : label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-[46px] flex-1 px-2 py-2"
        {...inputProps}
      />
      {(inputProps.value !== '' || onClear) && (
        <Pressable
          role="button"
          aria-label={t('common.clearSearch')}
          onPress={() => {
            inputProps.onChangeText('');
            onClear?.();
          }}
          className="size-11 items-center justify-center active:opacity-60"
        >
          <Icon icon={X} size={18} token="muted-foreground" />
        </Pressable>
      )}
    </View>
  );
};
