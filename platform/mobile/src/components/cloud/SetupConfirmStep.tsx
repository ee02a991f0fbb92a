import { zodResolver } from '@hookform/resolvers/zod';
import { matchesRecoveryCodeSuffix } from '@withal/core/cloud';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button, Notice } from '../ui';
import { SetupStep } from './SetupStep';
import { VerbatimField } from './VerbatimField';

const createFormSchema = (keyHex: string) =>
  z.object({
    suffix: z
      .string()
      .refine(
        (suffix) => matchesRecoveryCodeSuffix(keyHex, suffix),
        'codeSuffixMismatch',
      ),
  });

type SetupConfirmStepProps = {
  keyHex: string;
  isSaving: boolean;
  onConfirm: () => void;
  onShowCode: () => void;
};

export const SetupConfirmStep = ({
  keyHex,
  isSaving,
  onConfirm,
  onShowCode,
}: SetupConfirmStepProps): ReactElement => {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createFormSchema(keyHex)),
    defaultValues: { suffix: '' },
  });
  const submitForm = form.handleSubmit(() => onConfirm());
  const footer = (
    <>
      <Button
        label={t('cloud.setup.confirm.submit')}
        isBusy={isSaving}
        onPress={submitForm}
      />
      <Button
        label={t('cloud.setup.confirm.showCode')}
        variant="ghost"
        onPress={onShowCode}
      />
    </>
  );

  return (
    <SetupStep
      stepNumber={3}
      title={t('cloud.setup.confirm.title')}
      message={t('cloud.setup.confirm.message')}
      footer={footer}
    >
      <VerbatimField
        control={form.control}
        name="suffix"
        label={t('cloud.setup.confirm.label')}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <View className="pt-2">
        <Notice
          icon={NotebookPen}
          title={t('cloud.setup.confirm.tipTitle')}
          message={t('cloud.setup.confirm.tipMessage')}
        />
      </View>
    </SetupStep>
  );
};
