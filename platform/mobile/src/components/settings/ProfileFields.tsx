import { MAX_LENGTH, type ProfileInput } from '@withal/common';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../ui';

type ProfileFieldsProps = { form: UseFormReturn<ProfileInput> };

export const ProfileFields = ({ form }: ProfileFieldsProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('onboarding.profile.name')}
        maxLength={MAX_LENGTH.name}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('onboarding.profile.description')}
        placeholder={t('onboarding.profile.descriptionPlaceholder')}
        maxLength={MAX_LENGTH.description}
        multiline
      />
    </>
  );
};
