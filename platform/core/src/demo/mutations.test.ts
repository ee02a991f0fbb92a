import { dumpTables } from '@withal/test/factories/backupDevice';
import { insertDataSet } from '@withal/test/factories/dataSet';
import { createMemberFixture } from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import { PHOTO_BASE64 } from '@withal/test/factories/photo';
import { createTestContext } from '@withal/test/support/context';
import { failStatements } from '@withal/test/support/sqlFaults';
import { beforeEach, describe, expect, it } from 'vitest';
import { hasDemoData, loadDemoData, removeDemoData } from '.';
import { createGroup, listGroups } from '../groups';
import { getInsights } from '../insights';
import {
  archiveMember,
  getAvatarDirectory,
  listMembers,
  updateMember,
} from '../members';
import { findNote, updateNote } from '../notes';
import { createProfile, findProfile } from '../profile';
import { createRelationship, listMemberRelationships } from '../relationships';
import { toggleFronting } from '../sessions';
import { listTimelinePage } from '../timeline';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('loadDemoData', () => {
  it('completes setup as "My system"', async () => {
    await loadDemoData(context);

    expect(await findProfile(context.database)).toMatchObject({
      name: 'My system',
      setupComplete: true,
    });
  });

  it('keeps an existing profile', async () => {
    await createProfile(context, { name: 'Harbor' });

    await loadDemoData(context);

    expect((await findProfile(context.database)).name).toBe('Harbor');
  });

  it('adds eight members', async () => {
    await loadDemoData(context);

    expect(await listMembers(context.database)).toHaveLength(8);
  });

  it('adds three groups', async () => {
    await loadDemoData(context);

    const groups = await listGroups(context.database);
    expect(groups.map(({ name }) => name)).toEqual([
      'Daily life',
      'Littles',
      'Protectors',
    ]);
  });

  it.each(['members', 'groups', 'relationships', 'sessions', 'notes'])(
    'marks all %s as demo records',
    async (tableName) => {
      await loadDemoData(context);

      const rows = await context.database
        .selectFrom(tableName)
        .select('isDemo')
        .distinct()
        .execute();
      expect(rows).toEqual([{ isDemo: 1 }]);
    },
  );

  it('makes the notes searchable', async () => {
    await loadDemoData(context);

    const { entries } = await listTimelinePage(context.database, {
      searchQuery: 'ducks',
    });
    expect(entries).toMatchObject([{ note: { title: 'Lunch outside' } }]);
  });

  it.each(['frontTimes', 'coFrontPairs', 'memberNoteCounts'])(
    'fills the %s ranking of the last 7 days',
    async (rankingName) => {
      await loadDemoData(context);

      const insights = await getInsights(
        context.database,
        7,
        context.clock.getTime(),
      );
      expect(insights[rankingName].length).toBeGreaterThanOrEqual(5);
    },
  );

  it('changes nothing when called again', async () => {
    await loadDemoData(context);
    const expectedTables = await dumpTables(context);

    await loadDemoData(context);

    expect(await dumpTables(context)).toEqual(expectedTables);
  });

  it('writes nothing when its last insert fails', async () => {
    const expectedTables = await dumpTables(context);
    failStatements(context, /^insert into "noteMembers"/);

    await expect(loadDemoData(context)).rejects.toThrow('injected failure');

    expect(await dumpTables(context)).toEqual(expectedTables);
  });

  it("is reverted by removeDemoData without changing the user's records", async () => {
    await insertDataSet(context, { sessionCount: 100, noteCount: 20 });
    const expectedTables = await dumpTables(context);
    await loadDemoData(context);

    await removeDemoData(context);

    expect(await dumpTables(context)).toEqual(expectedTables);
  });
});

describe('removeDemoData', () => {
  let demoMember;

  beforeEach(async () => {
    await loadDemoData(context);
    const members = await listMembers(context.database);
    demoMember = members.find(({ name }) => name === 'Pip');
  });

  it("keeps only the user's member, without their demo groups", async () => {
    const member = await createMemberFixture(context, {
      groupIds: demoMember.groupIds,
    });

    await removeDemoData(context);

    expect(await listMembers(context.database)).toEqual([
      { ...member, groupIds: [] },
    ]);
  });

  it("keeps the user's note, without its demo tags", async () => {
    const note = await createNoteFixture(context, {
      memberIds: [demoMember.id],
    });

    await removeDemoData(context);

    expect(await findNote(context.database, note.id)).toEqual({
      ...note,
      memberIds: [],
    });
  });

  it("keeps the user's group, without its demo members", async () => {
    await createGroup(context, {
      name: 'Night shift',
      color: '#9b6fdc',
      memberIds: [demoMember.id],
    });

    await removeDemoData(context);

    expect(await listGroups(context.database)).toMatchObject([
      { name: 'Night shift', memberIds: [] },
    ]);
  });

  it('removes a session that the user recorded for a demo member', async () => {
    await toggleFronting(context, demoMember.id);

    await removeDemoData(context);

    expect((await listTimelinePage(context.database)).entries).toEqual([]);
  });

  it("removes a relationship between the user's member and a demo member", async () => {
    const member = await createMemberFixture(context);
    await createRelationship(context, {
      sourceMemberId: member.id,
      targetMemberId: demoMember.id,
      type: 'friend',
    });

    await removeDemoData(context);

    expect(await listMemberRelationships(context.database, member.id)).toEqual(
      [],
    );
  });

  it('removes an edited demo note', async () => {
    const [{ note }] = (await listTimelinePage(context.database)).entries;
    await updateNote(context, note.id, { ...note, body: 'Edited' });

    await removeDemoData(context);

    expect(await findNote(context.database, note.id)).toBeNull();
  });

  it('removes an archived demo member', async () => {
    await archiveMember(context, demoMember.id);

    await removeDemoData(context);

    expect(await hasDemoData(context.database)).toBe(false);
  });

  it("deletes a demo member's photo", async () => {
    const { fileStore } = context;
    await updateMember(context, demoMember.id, demoMember, {
      type: 'replace',
      jpegBase64: PHOTO_BASE64,
    });

    await removeDemoData(context);

    expect(
      await fileStore.listDirectory(getAvatarDirectory(fileStore)),
    ).toEqual([]);
  });
});
