import { zodResolver } from '@hookform/resolvers/zod';
import { profileInputSchema, type ProfileInput } from '@withal/common';
import { updateProfile } from '@withal/core/profile';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../components/layout';
import { ProfileFields } from '../../components/settings/ProfileFields';
import { useDiscardGuard, useMutation, useProfile } from '../../hooks';

export const ProfileEditorScreen = (): ReactElement => {
  const { t } = useTranslation();
  const profile = useProfile();
  const form = useForm<ProfileInput>({
    resolver: zodResolver(profileInputSchema),
    defaultValues: {
      name: profile?.name,
      description: profile?.description ?? '',
    },
  });
  const closeEditor = useDiscardGuard(form.formState.isDirty);
  const [saveProfile, isSaving] = useMutation(
    async (context, input: ProfileInput) => {
      await updateProfile(context, input);
      closeEditor();
    },
  );

  return (
    <EditorScreen
      title={t('onboarding.profile.editTitle')}
      isSaving={isSaving}
      onSave={form.handleSubmit(saveProfile)}
    >
      <ProfileFields form={form} />
    </EditorScreen>
  );
};
