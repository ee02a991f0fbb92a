import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { hideToast, type ToastOptions } from '../../lib/toasts';
import { FLOATING_SHADOW } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export const ToastMessage = ({
  message,
  isError = false,
  onUndo,
}: ToastOptions): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="w-full px-5">
      <View
        className="min-h-[52px] flex-row items-center gap-3 rounded-card bg-primary px-4"
        style={FLOATING_SHADOW}
      >
        {isError && <Icon icon={CircleAlert} token="primary-foreground" />}
        <Text
          variant="control"
          className="flex-1 py-3 font-medium text-primary-foreground"
        >
          {message}
        </Text>
        {onUndo && (
          <Pressable
            role="button"
            // Otherwise the toast's swipe gesture cancels a tap that moves 3 points.
            cancelable={false}
            onPress={() => {
              hideToast();
              onUndo();
            }}
            className="min-h-11 justify-center px-1 active:opacity-60"
          >
            <Text
              variant="control"
              className="text-primary-foreground underline"
            >
              {t('common.undo')}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
};
