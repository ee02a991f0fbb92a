import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonVariant } from './Button';
import { Text } from './Text';

export type ActionDialogOptions<Value> = {
  title: string;
  message?: string;
  actions: { value: Value; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
};

type ActionDialogProps<Value> = PropsWithChildren<
  ActionDialogOptions<Value>
> & { onClose: (value: Value | null) => void };

export const ActionDialog = <Value,>({
  title,
  message,
  actions,
  cancelLabel,
  onClose,
  children,
}: ActionDialogProps<Value>): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <View className="gap-2 pt-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message !== undefined && (
          <Text className="text-muted-foreground">{message}</Text>
        )}
      </View>
      {children}
      <View className="gap-2">
        {actions.map(({ value, label, variant }) => (
          <Button
            key={label}
            label={label}
            variant={variant}
            onPress={() => onClose(value)}
          />
        ))}
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="muted"
          onPress={() => onClose(null)}
        />
      </View>
    </>
  );
};
