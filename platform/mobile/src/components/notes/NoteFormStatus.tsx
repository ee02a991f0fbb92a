import { countCodePoints, MAX_LENGTH } from '@withal/common';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCharacterCounter } from '../../lib/validation';
import { FieldError, Text } from '../ui';
import type { NoteFormApi } from './noteFormValues';

type NoteFormStatusProps = {
  control: NoteFormApi['control'];
  hasDraftError: boolean;
};

/** Sits in the header, so it is visible at any scroll position of a long note. */
export const NoteFormStatus = ({
  control,
  hasDraftError,
}: NoteFormStatusProps): ReactElement | null => {
  const { t } = useTranslation();
  const body = useWatch({ control, name: 'body' });
  const counter = getCharacterCounter(body, MAX_LENGTH.noteBody);
  const excessCount = countCodePoints(body) - MAX_LENGTH.noteBody;
  if (counter === undefined && !hasDraftError) return null;

  return (
    <View className="gap-0.5 px-5 pb-2">
      {counter !== undefined && <Text variant="caption">{counter}</Text>}
      {excessCount > 0 && (
        // Not a FieldError, which would be announced at every keystroke.
        <Text
          role="alert"
          variant="caption"
          className="font-medium text-destructive"
        >
          {t('notes.editor.bodyTooLong', { count: excessCount })}
        </Text>
      )}
      {hasDraftError && <FieldError message={t('notes.draft.writeFailed')} />}
    </View>
  );
};
