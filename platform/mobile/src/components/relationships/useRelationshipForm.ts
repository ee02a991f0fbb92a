import { zodResolver } from '@hookform/resolvers/zod';
import {
  relationshipInputSchema,
  type Relationship,
  type RelationshipInput,
} from '@withal/common';
import { areRelationshipsEquivalent } from '@withal/core/relationships';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { RelationshipKind } from './relationshipLabels';

type RelationshipFormState = {
  form: UseFormReturn<RelationshipInput>;
  kind: RelationshipKind;
  /** Empty until the user picks a member. */
  otherMemberId: string;
  setKind: (kind: RelationshipKind) => void;
  setOtherMemberId: (otherMemberId: string) => void;
};

/** Presents sourceMemberId and targetMemberId from the perspective of memberId. */
export const useRelationshipForm = (
  memberId: string,
  relationship: Relationship | undefined,
  otherRelationships: Relationship[],
): RelationshipFormState => {
  const schema = relationshipInputSchema.refine(
    (input) =>
      !otherRelationships.some((other) =>
        areRelationshipsEquivalent(other, input),
      ),
    { path: ['type'] },
  );
  const form = useForm<RelationshipInput>({
    resolver: zodResolver(schema),
    defaultValues: {
      sourceMemberId: relationship?.sourceMemberId ?? memberId,
      targetMemberId: relationship?.targetMemberId ?? '',
      type: relationship?.type ?? 'protects',
      label: relationship?.label ?? '',
    },
  });
  const { sourceMemberId, targetMemberId, type } = form.watch();
  const isSource = sourceMemberId === memberId;
  const kind: RelationshipKind = {
    type,
    direction: isSource ? 'outgoing' : 'incoming',
  };
  const otherMemberId = isSource ? targetMemberId : sourceMemberId;

  const updateFields = (nextKind: RelationshipKind, otherId: string): void => {
    const isOutgoing = nextKind.direction === 'outgoing';
    const options = { shouldDirty: true };
    form.setValue('sourceMemberId', isOutgoing ? memberId : otherId, options);
    form.setValue('targetMemberId', isOutgoing ? otherId : memberId, options);
    form.setValue('type', nextKind.type, options);
    if (nextKind.type !== 'custom') form.setValue('label', '', options);
    if (form.formState.isSubmitted) void form.trigger();
  };

  return {
    form,
    kind,
    otherMemberId,
    setKind: (nextKind) => updateFields(nextKind, otherMemberId),
    setOtherMemberId: (otherId) => updateFields(kind, otherId),
  };
};
