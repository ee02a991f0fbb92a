import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {
  getCharacterCounter,
  getValidationMessage,
} from '../../lib/validation';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Input extends FieldValues, Output> = Omit<
  TextFieldProps,
  'error' | 'hint' | 'maxLength'
> & {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** Shown in the counter and the error. Longer text is flagged, never cut. */
  maxLength: number;
};

export const FormTextField = <Input extends FieldValues, Output>({
  control,
  name,
  maxLength,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value ?? '';
  return (
    <TextField
      ref={field.ref}
      value={text}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={
        fieldState.error &&
        getValidationMessage(fieldState.error.message, maxLength)
      }
      hint={getCharacterCounter(text, maxLength)}
      {...fieldProps}
    />
  );
};
