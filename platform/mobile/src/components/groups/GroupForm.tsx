import { zodResolver } from '@hookform/resolvers/zod';
import {
  groupInputSchema,
  MAX_LENGTH,
  type GroupInput,
  type MemberOverview,
} from '@withal/common';
import {
  createGroup,
  updateGroup,
  type GroupWithMembers,
} from '@withal/core/groups';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDiscardGuard, useMutation } from '../../hooks';
import { EditorScreen } from '../layout';
import { DemoRecordNotice } from '../members/DemoRecordNotice';
import { getPreviewColor } from '../members/getPreviewColor';
import { ColorField, FormTextField } from '../ui';
import { ArchiveGroupButton } from './ArchiveGroupButton';
import { GroupCard } from './GroupCard';
import { GroupMembersField } from './GroupMembersField';

type GroupFormProps = {
  /** Undefined for a new group. */
  group: GroupWithMembers | undefined;
  /** Every member who is not archived. */
  members: MemberOverview[];
  defaultColor: string;
};

export const GroupForm = ({
  group,
  members,
  defaultColor,
}: GroupFormProps): ReactElement => {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm<GroupInput>({
    resolver: zodResolver(groupInputSchema),
    defaultValues: {
      name: group?.name ?? '',
      color: group?.color ?? defaultColor,
      memberIds: group?.memberIds ?? [],
    },
  });
  const name = useWatch({ control, name: 'name' });
  const color = useController({ control, name: 'color' });
  const memberIds = useController({ control, name: 'memberIds' });
  const selectedIds = new Set(memberIds.field.value);
  const selectedMembers = members.filter(({ id }) => selectedIds.has(id));

  const closeEditor = useDiscardGuard(formState.isDirty);
  const [saveGroup, isSaving] = useMutation(
    async (context, input: GroupInput) => {
      if (group) await updateGroup(context, group.id, input);
      else await createGroup(context, input);
      closeEditor();
    },
  );

  return (
    <EditorScreen
      title={t(group ? 'groups.editor.editTitle' : 'groups.new')}
      isSaving={isSaving}
      onSave={handleSubmit(saveGroup)}
      footer={
        group && (
          <ArchiveGroupButton
            group={group}
            hasUnsavedChanges={formState.isDirty}
            onArchived={closeEditor}
          />
        )
      }
    >
      {group?.isDemo && <DemoRecordNotice />}
      <View aria-hidden className="pb-1">
        <GroupCard
          name={name.trim() || t('groups.editor.unnamed')}
          color={getPreviewColor(color.field.value)}
          members={selectedMembers}
        />
      </View>
      <FormTextField
        control={control}
        name="name"
        label={t('groups.editor.name')}
        maxLength={MAX_LENGTH.name}
        returnKeyType="done"
      />
      <ColorField
        value={color.field.value}
        onChange={color.field.onChange}
        hasError={color.fieldState.invalid}
      />
      <GroupMembersField
        selectedMembers={selectedMembers}
        onChange={memberIds.field.onChange}
      />
    </EditorScreen>
  );
};
