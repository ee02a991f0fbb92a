import {
  MAX_LENGTH,
  type MemberOverview,
  type Relationship,
  type RelationshipInput,
} from '@withal/common';
import {
  createRelationship,
  updateRelationship,
} from '@withal/core/relationships';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard, useMutation } from '../../hooks';
import { EditorScreen } from '../layout';
import { DemoRecordNotice } from '../members/DemoRecordNotice';
import { FormTextField, Text } from '../ui';
import { getRelationshipLabel } from './relationshipLabels';
import { RelationshipMembersField } from './RelationshipMembersField';
import { RelationshipTypeField } from './RelationshipTypeField';
import { RemoveRelationshipButton } from './RemoveRelationshipButton';
import { useRelationshipForm } from './useRelationshipForm';

type RelationshipFormProps = {
  member: MemberOverview;
  membersById: Map<string, MemberOverview>;
  /** Undefined for a new relationship. */
  relationship: Relationship | undefined;
  otherRelationships: Relationship[];
};

export const RelationshipForm = ({
  member,
  membersById,
  relationship,
  otherRelationships,
}: RelationshipFormProps): ReactElement => {
  const { t } = useTranslation();
  const { form, kind, otherMemberId, setKind, setOtherMemberId } =
    useRelationshipForm(member.id, relationship, otherRelationships);
  const { errors, isDirty } = form.formState;
  const otherMember = membersById.get(otherMemberId);
  const label = form.watch('label')?.trim();

  const closeEditor = useDiscardGuard(isDirty);
  const [saveRelationship, isSaving] = useMutation(
    async (context, input: RelationshipInput) => {
      if (relationship)
        await updateRelationship(context, relationship.id, input);
      else await createRelationship(context, input);
      closeEditor();
    },
  );

  return (
    <EditorScreen
      title={t('relationships.editor.title')}
      isSaving={isSaving}
      onSave={form.handleSubmit(saveRelationship)}
      footer={
        relationship && (
          <RemoveRelationshipButton
            relationshipId={relationship.id}
            onRemoved={closeEditor}
          />
        )
      }
    >
      {(member.isDemo || otherMember?.isDemo) && <DemoRecordNotice />}
      <RelationshipMembersField
        member={member}
        label={getRelationshipLabel({ ...kind, label })}
        otherMember={otherMember}
        hasError={!!errors.sourceMemberId || !!errors.targetMemberId}
        onChange={setOtherMemberId}
      />
      <RelationshipTypeField
        value={kind}
        isDuplicate={!!errors.type}
        onChange={setKind}
      />
      {kind.type === 'custom' && (
        <FormTextField
          control={form.control}
          name="label"
          label={t('relationships.editor.label')}
          placeholder={t('relationships.editor.labelPlaceholder')}
          maxLength={MAX_LENGTH.relationshipLabel}
          returnKeyType="done"
        />
      )}
      <Text variant="caption">{t('relationships.editor.visibility')}</Text>
    </EditorScreen>
  );
};
