import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { cn } from '../../lib/cn';
import { TYPOGRAPHY, useTheme } from '../../theme';

export type TextInputProps = NativeTextInputProps & {
  ref?: Ref<NativeTextInput>;
};

/** An input without a frame. text-input has no line height, which iOS misplaces. */
export const TextInput = ({
  className,
  ...props
}: TextInputProps): ReactElement => {
  const { colors } = useTheme();
  return (
    <NativeTextInput
      autoComplete="off"
      importantForAutofill="no"
      cursorColor={colors.foreground}
      placeholderTextColor={colors['muted-foreground']}
      maxFontSizeMultiplier={TYPOGRAPHY.input.maxScale}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={cn(
        'min-w-0 font-regular text-input text-foreground',
        className,
      )}
      {...props}
    />
  );
};
