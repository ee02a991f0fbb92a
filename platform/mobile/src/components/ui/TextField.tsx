import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = Omit<TextInputProps, 'onFocus'> & {
  label: string;
  error?: string;
  hint?: string;
};

/** A labelled input. className positions the whole field. */
export const TextField = ({
  label,
  error,
  hint,
  className,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={cn('gap-1.5', className)}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={cn(
          'rounded-field border border-border bg-card px-4 py-3',
          inputProps.multiline ? 'min-h-24 text-body' : 'min-h-[50px]',
          isFocused && 'border-foreground',
          error !== undefined && 'border-destructive',
        )}
        {...inputProps}
      />
      {error !== undefined && <FieldError message={error} />}
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
};
