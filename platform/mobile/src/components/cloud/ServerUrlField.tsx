import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VerbatimField } from './VerbatimField';

type ServerUrlFieldProps<Input extends FieldValues> = {
  control: Control<Input>;
  name: FieldPath<Input>;
  onSubmit: () => void;
};

export const ServerUrlField = <Input extends FieldValues>({
  control,
  name,
  onSubmit,
}: ServerUrlFieldProps<Input>): ReactElement => {
  const { t } = useTranslation();
  return (
    <VerbatimField
      control={control}
      name={name}
      label={t('cloud.serverUrl.label')}
      placeholder={t('cloud.serverUrl.placeholder')}
      keyboardType="url"
      returnKeyType="go"
      onSubmitEditing={() => onSubmit()}
    />
  );
};
