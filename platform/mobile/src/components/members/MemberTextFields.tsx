import { MAX_LENGTH, type MemberInput } from '@withal/common';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayoutMetrics } from '../../hooks';
import { cn } from '../../lib/cn';
import { FormTextField } from '../ui';

type MemberTextFieldsProps = { form: UseFormReturn<MemberInput> };

export const MemberTextFields = ({
  form,
}: MemberTextFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const hasTwoColumns = !useLayoutMetrics().isLargeText;
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('members.editor.name')}
        maxLength={MAX_LENGTH.name}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('pronouns')}
      />
      <View className={cn('gap-3', hasTwoColumns && 'flex-row')}>
        <FormTextField
          control={form.control}
          name="pronouns"
          label={t('members.editor.pronouns')}
          maxLength={MAX_LENGTH.pronouns}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('role')}
          className={cn(hasTwoColumns && 'flex-1')}
        />
        <FormTextField
          control={form.control}
          name="role"
          label={t('members.editor.role')}
          maxLength={MAX_LENGTH.role}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('description')}
          className={cn(hasTwoColumns && 'flex-1')}
        />
      </View>
      <FormTextField
        control={form.control}
        name="description"
        label={t('members.editor.description')}
        placeholder={t('members.editor.descriptionPlaceholder')}
        maxLength={MAX_LENGTH.description}
        multiline
      />
    </>
  );
};
