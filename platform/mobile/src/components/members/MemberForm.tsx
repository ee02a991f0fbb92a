import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import {
  memberInputSchema,
  type Group,
  type Member,
  type MemberInput,
} from '@withal/common';
import { createMember, updateMember } from '@withal/core/members';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard, useMutation } from '../../hooks';
import { EditorScreen } from '../layout';
import { ColorField } from '../ui';
import { ArchiveMemberButton } from './ArchiveMemberButton';
import { AvatarField } from './AvatarField';
import { DemoRecordNotice } from './DemoRecordNotice';
import { DormancyField } from './DormancyField';
import { MemberGroupsField } from './MemberGroupsField';
import { MemberTextFields } from './MemberTextFields';
import { PhotoAccessNotice } from './PhotoAccessNotice';
import { usePhotoDraft } from './usePhotoDraft';

const POP_EDITOR_AND_DETAIL = StackActions.pop(2);

type MemberFormProps = {
  /** Undefined for a new member. */
  member: Member | undefined;
  groups: Group[];
  defaultColor: string;
};

export const MemberForm = ({
  member,
  groups,
  defaultColor,
}: MemberFormProps): ReactElement => {
  const { t } = useTranslation();
  const form = useForm<MemberInput>({
    resolver: zodResolver(memberInputSchema),
    defaultValues: {
      name: member?.name ?? '',
      pronouns: member?.pronouns ?? '',
      role: member?.role ?? '',
      description: member?.description ?? '',
      color: member?.color ?? defaultColor,
      emoji: member?.emoji ?? null,
      isDormant: member?.isDormant ?? false,
      groupIds: member?.groupIds ?? [],
    },
  });
  const photo = usePhotoDraft(member?.avatarPath ?? null);
  const hasChanges = form.formState.isDirty || photo.change.type !== 'keep';
  const closeEditor = useDiscardGuard(hasChanges);

  const [saveMember, isSaving] = useMutation(
    async (context, input: MemberInput, onSaved?: () => void) => {
      if (member) {
        await updateMember(context, member.id, input, photo.change);
        closeEditor();
      } else {
        const memberId = await createMember(context, input, photo.change);
        closeEditor(StackActions.replace('MemberDetail', { memberId }));
      }
      onSaved?.();
    },
  );

  const submitForm = (onSaved?: () => void): Promise<void> =>
    form.handleSubmit((input) => saveMember(input, onSaved))();

  const submitAsDormant = (): Promise<void> => {
    form.setValue('isDormant', true, { shouldDirty: true });
    return submitForm();
  };

  return (
    <EditorScreen
      title={t(member ? 'members.editor.editTitle' : 'members.editor.newTitle')}
      isSaving={isSaving}
      onSave={() => submitForm()}
      footer={
        member && (
          <ArchiveMemberButton
            member={member}
            hasUnsavedChanges={hasChanges}
            onArchived={() => closeEditor(POP_EDITOR_AND_DETAIL)}
            onMarkDormant={submitAsDormant}
          />
        )
      }
    >
      {member?.isDemo && <DemoRecordNotice />}
      <AvatarField control={form.control} photo={photo} />
      {photo.isAccessDenied && (
        <PhotoAccessNotice
          hasUnsavedChanges={hasChanges}
          saveChanges={submitForm}
        />
      )}
      <MemberTextFields form={form} />
      <Controller
        control={form.control}
        name="color"
        render={({ field, fieldState }) => (
          <ColorField
            value={field.value}
            onChange={field.onChange}
            hasError={fieldState.invalid}
          />
        )}
      />
      <MemberGroupsField control={form.control} groups={groups} />
      <DormancyField control={form.control} memberId={member?.id} />
    </EditorScreen>
  );
};
