import { zodResolver } from '@hookform/resolvers/zod';
import { profileInputSchema, type ProfileInput } from '@withal/common';
import { createProfile } from '@withal/core/profile';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EditorScreen, PageIntro } from '../../components/layout';
import { ProfileFields } from '../../components/settings/ProfileFields';
import { Notice } from '../../components/ui';
import { useDiscardGuard, useMutation } from '../../hooks';

export const ProfileSetupScreen = (): ReactElement => {
  const { t } = useTranslation();
  const form = useForm<ProfileInput>({
    resolver: zodResolver(profileInputSchema),
    defaultValues: { name: '', description: '' },
  });
  const closeEditor = useDiscardGuard(form.formState.isDirty);
  const [saveProfile, isSaving] = useMutation(
    async (context, input: ProfileInput) => {
      await createProfile(context, input);
      closeEditor();
    },
  );

  return (
    <EditorScreen isSaving={isSaving} onSave={form.handleSubmit(saveProfile)}>
      <PageIntro
        title={t('onboarding.profile.setupTitle')}
        message={t('onboarding.profile.setupMessage')}
      />
      <ProfileFields form={form} />
      <View className="pt-2">
        <Notice
          icon={Smartphone}
          title={t('onboarding.phoneBackupTitle')}
          message={t('onboarding.phoneBackupNotice')}
        />
      </View>
    </EditorScreen>
  );
};
