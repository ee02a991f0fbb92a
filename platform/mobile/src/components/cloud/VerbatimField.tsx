import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { FormTextField, type TextFieldProps } from '../ui';

type VerbatimFieldProps<Input extends FieldValues> = TextFieldProps & {
  control: Control<Input>;
  name: FieldPath<Input>;
};

/** A field whose text the keyboard must neither correct nor learn. */
export const VerbatimField = <Input extends FieldValues>(
  props: VerbatimFieldProps<Input>,
): ReactElement => (
  <FormTextField
    autoCapitalize="none"
    autoCorrect={false}
    spellCheck={false}
    // Many Android keyboards ignore autoCorrect outside a password field.
    keyboardType={
      Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'
    }
    submitBehavior="submit"
    // Separators do not count, so a character counter would mislead.
    maxLength={Infinity}
    {...props}
  />
);
