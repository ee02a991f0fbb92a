import {
  createDemoMemberFixture,
  createMemberFixture,
} from '@withal/test/factories/members';
import {
  createRelationshipFixture,
  findRelationship,
} from '@withal/test/factories/relationships';
import { createTestContext } from '@withal/test/support/context';
import { expect, it } from 'vitest';
import {
  deleteRelationship,
  listMemberRelationships,
  updateRelationship,
} from '.';
import { archiveMember, restoreMember } from '../members';

const createRelationshipScenario = async (fields = {}) => {
  const context = await createTestContext();
  const relationship = await createRelationshipFixture(context, {
    sourceMemberId: (await createMemberFixture(context)).id,
    targetMemberId: (await createMemberFixture(context)).id,
    ...fields,
  });
  return { context, relationship };
};

const DIRECTIONS = [
  ['outgoing', 'sourceMemberId', 'targetMemberId'],
  ['incoming', 'targetMemberId', 'sourceMemberId'],
];

it.each(DIRECTIONS)(
  'lists a relationship as %s for its %s',
  async (direction, ownColumn, otherColumn) => {
    const { context, relationship } = await createRelationshipScenario();

    const relationships = await listMemberRelationships(
      context.database,
      relationship[ownColumn],
    );

    expect(relationships).toEqual([
      { ...relationship, direction, otherMemberId: relationship[otherColumn] },
    ]);
  },
);

it.each(DIRECTIONS)(
  'omits an %s relationship with an archived member',
  async (_direction, ownColumn, otherColumn) => {
    const { context, relationship } = await createRelationshipScenario();

    await archiveMember(context, relationship[otherColumn]);

    expect(
      await listMemberRelationships(context.database, relationship[ownColumn]),
    ).toEqual([]);
  },
);

it('lists the relationship again once the member is restored', async () => {
  const { context, relationship } = await createRelationshipScenario();
  const { id, sourceMemberId, targetMemberId } = relationship;
  await archiveMember(context, targetMemberId);

  await restoreMember(context, targetMemberId);

  expect(
    await listMemberRelationships(context.database, sourceMemberId),
  ).toMatchObject([{ id }]);
});

it('stores the label of the custom type', async () => {
  const { relationship } = await createRelationshipScenario({
    type: 'custom',
    label: 'Twin',
  });

  expect(relationship.label).toBe('Twin');
});

it('rejects the custom type without a label', async () => {
  await expect(createRelationshipScenario({ type: 'custom' })).rejects.toThrow(
    'required',
  );
});

it('clears the label when the type is no longer custom', async () => {
  const { context, relationship } = await createRelationshipScenario({
    type: 'custom',
    label: 'Twin',
  });

  await updateRelationship(context, relationship.id, {
    ...relationship,
    type: 'family',
  });

  expect(
    await findRelationship(context.database, relationship.id),
  ).toMatchObject({ type: 'family', label: null });
});

it('rejects equal sourceMemberId and targetMemberId', async () => {
  const { context, relationship } = await createRelationshipScenario();
  const input = {
    ...relationship,
    targetMemberId: relationship.sourceMemberId,
  };

  await expect(
    updateRelationship(context, relationship.id, input),
  ).rejects.toThrow('sameMember');
});

it.each(['sourceMemberId', 'targetMemberId'])(
  'sets isDemo when %s is a demo member',
  async (column) => {
    const { context, relationship } = await createRelationshipScenario();
    const demoMember = await createDemoMemberFixture(context);

    const { isDemo } = await createRelationshipFixture(context, {
      ...relationship,
      [column]: demoMember.id,
    });

    expect(isDemo).toBe(true);
  },
);

it('clears isDemo when an update replaces the demo member', async () => {
  const { context, relationship } = await createRelationshipScenario();
  const demoMember = await createDemoMemberFixture(context);
  const { id } = await createRelationshipFixture(context, {
    ...relationship,
    targetMemberId: demoMember.id,
  });

  await updateRelationship(context, id, relationship);

  expect((await findRelationship(context.database, id)).isDemo).toBe(false);
});

it('deletes a relationship', async () => {
  const { context, relationship } = await createRelationshipScenario();

  await deleteRelationship(context, relationship.id);

  expect(await findRelationship(context.database, relationship.id)).toBeNull();
});
