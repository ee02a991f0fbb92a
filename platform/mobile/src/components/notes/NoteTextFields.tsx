import { MAX_LENGTH } from '@withal/common';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { cn } from '../../lib/cn';
import {
  getCharacterCounter,
  getValidationMessage,
} from '../../lib/validation';
import { TYPOGRAPHY } from '../../theme';
import { FieldError, Text, TextInput } from '../ui';
import type { NoteFormApi } from './noteFormValues';

type NoteTextFieldsProps = {
  form: NoteFormApi;
  autoFocus: boolean;
  isReadOnly: boolean;
};

/**
 * Both inputs grow with their text instead of scrolling, which lets the screen
 * keep the cursor above the keyboard.
 */
export const NoteTextFields = ({
  form: { control, setFocus },
  autoFocus,
  isReadOnly,
}: NoteTextFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const title = useController({ control, name: 'title' });
  const body = useController({ control, name: 'body' });
  const titleError = title.fieldState.error;
  const isBodyMissing = body.fieldState.error?.message === 'required';
  const titleCounter = getCharacterCounter(
    title.field.value,
    MAX_LENGTH.noteTitle,
  );
  // Filling the screen would push the fields below behind an open keyboard.
  const fillsScreen = useKeyboardState(({ isVisible }) => !isVisible);

  return (
    <View className={cn(fillsScreen && 'grow')}>
      <TextInput
        ref={title.field.ref}
        aria-label={t('notes.editor.title')}
        placeholder={t('notes.editor.titlePlaceholder')}
        value={title.field.value}
        onChangeText={title.field.onChange}
        readOnly={isReadOnly}
        multiline
        scrollEnabled={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
        maxFontSizeMultiplier={TYPOGRAPHY.title.maxScale}
        className="px-0 py-2 font-serif text-title"
      />
      {titleError && (
        <FieldError
          message={getValidationMessage(
            titleError.message,
            MAX_LENGTH.noteTitle,
          )}
        />
      )}
      {titleCounter !== undefined && (
        <Text variant="caption" className="pb-2">
          {titleCounter}
        </Text>
      )}
      <TextInput
        ref={body.field.ref}
        aria-label={t('notes.editor.body')}
        placeholder={t('notes.editor.bodyPlaceholder')}
        value={body.field.value}
        onChangeText={body.field.onChange}
        readOnly={isReadOnly}
        autoFocus={autoFocus}
        multiline
        scrollEnabled={false}
        className={cn('px-0 py-1 text-body', !isBodyMissing && 'min-h-28 grow')}
      />
      {isBodyMissing && <FieldError message={t('notes.editor.bodyRequired')} />}
    </View>
  );
};
