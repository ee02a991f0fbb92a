import {
  createContextFromFile,
  exportBackupFile,
} from '@withal/test/factories/backupDevice';
import { createMemberFixture } from '@withal/test/factories/members';
import {
  createSessionFixture,
  parseInterval,
} from '@withal/test/factories/sessions';
import { createTestContext } from '@withal/test/support/context';
import { beforeEach, describe, expect, it } from 'vitest';
import { getDemoUsage, hasDemoData, loadDemoData } from '.';
import {
  archiveMember,
  deleteMemberPermanently,
  listMembers,
  updateMember,
} from '../members';
import { deleteSession, switchFronters, toggleFronting } from '../sessions';

const NO_USAGE = {
  editedMemberCount: 0,
  editedNoteCount: 0,
  recordedSessionCount: 0,
};

let context;
let demoMember;

beforeEach(async () => {
  context = await createTestContext();
  await loadDemoData(context);
  const members = await listMembers(context.database);
  demoMember = members.find(({ name }) => name === 'Pip');
});

const renameMember = (member) =>
  updateMember(context, member.id, { ...member, name: 'Kit' });

describe('hasDemoData', () => {
  it('is true after loading', async () => {
    expect(await hasDemoData(context.database)).toBe(true);
  });

  it('stays true after every demo member is deleted', async () => {
    for (const { id } of await listMembers(context.database)) {
      await archiveMember(context, id);
      await deleteMemberPermanently(context, id);
    }

    expect(await hasDemoData(context.database)).toBe(true);
  });

  it('is false after importing an export without demo data', async () => {
    await createMemberFixture(context);
    const file = await exportBackupFile(context, { includeDemo: false });

    const { database } = await createContextFromFile(file);

    expect(await hasDemoData(database)).toBe(false);
  });
});

describe('getDemoUsage', () => {
  it('is zero after loading', async () => {
    expect(await getDemoUsage(context.database)).toEqual(NO_USAGE);
  });

  it('counts an edited member', async () => {
    await renameMember(demoMember);

    expect((await getDemoUsage(context.database)).editedMemberCount).toBe(1);
  });

  it('counts a toggled session', async () => {
    await toggleFronting(context, demoMember.id);

    expect((await getDemoUsage(context.database)).recordedSessionCount).toBe(1);
  });

  it('counts a past session added between generated ones', async () => {
    await createSessionFixture(context, {
      memberId: demoMember.id,
      ...parseInterval('2027-01-01T02:00Z', '2027-01-01T03:00Z'),
    });

    expect((await getDemoUsage(context.database)).recordedSessionCount).toBe(1);
  });

  it('ignores generated sessions that the user ended', async () => {
    await switchFronters(context, []);

    expect(await getDemoUsage(context.database)).toEqual(NO_USAGE);
  });

  it('ignores a session that the user deleted', async () => {
    const { starts } = await toggleFronting(context, demoMember.id);

    await deleteSession(context, starts[0].session.id);

    expect(await getDemoUsage(context.database)).toEqual(NO_USAGE);
  });

  it("ignores the user's own member", async () => {
    const member = await createMemberFixture(context);
    await renameMember(member);
    await toggleFronting(context, member.id);

    expect(await getDemoUsage(context.database)).toEqual(NO_USAGE);
  });

  it('survives an export and its import', async () => {
    await renameMember(demoMember);
    await toggleFronting(context, demoMember.id);

    const { database } = await createContextFromFile(
      await exportBackupFile(context),
    );

    expect(await getDemoUsage(database)).toEqual({
      editedMemberCount: 1,
      editedNoteCount: 0,
      recordedSessionCount: 1,
    });
  });
});
