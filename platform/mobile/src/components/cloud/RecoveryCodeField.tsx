import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VerbatimField } from './VerbatimField';

type RecoveryCodeFieldProps<Input extends FieldValues> = {
  control: Control<Input>;
  name: FieldPath<Input>;
  onSubmit: () => void;
};

export const RecoveryCodeField = <Input extends FieldValues>({
  control,
  name,
  onSubmit,
}: RecoveryCodeFieldProps<Input>): ReactElement => {
  const { t } = useTranslation();
  return (
    <VerbatimField
      control={control}
      name={name}
      label={t('cloud.recoveryCode.label')}
      placeholder={t('cloud.recoveryCode.placeholder')}
      multiline
      returnKeyType="go"
      onSubmitEditing={() => onSubmit()}
    />
  );
};
