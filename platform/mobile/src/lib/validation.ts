import { countCodePoints } from '@withal/common';
import { t } from 'i18next';

const COUNTER_THRESHOLD = 0.9;

/** Translates the message of a schema issue, which is a `validation` key. */
export const getValidationMessage = (
  issueMessage: string | undefined,
  maxLength?: number,
): string =>
  t(`validation.${issueMessage}`, {
    maxLength,
    defaultValue: t('validation.invalid'),
  });

/** Returns "58 / 60" near and above maxLength, and undefined otherwise. */
export const getCharacterCounter = (
  text: string,
  maxLength: number,
): string | undefined => {
  const length = countCodePoints(text);
  if (length < maxLength * COUNTER_THRESHOLD) return undefined;
  return t('common.characterCount', { length, maxLength });
};
