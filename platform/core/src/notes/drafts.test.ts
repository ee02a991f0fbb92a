import { createMemberFixture } from '@withal/test/factories/members';
import { createNoteFixture } from '@withal/test/factories/notes';
import {
  createCoreServices,
  createTestContext,
} from '@withal/test/support/context';
import { failStatements } from '@withal/test/support/sqlFaults';
import { beforeEach, expect, it } from 'vitest';
import {
  createNote,
  deleteNote,
  deleteNoteDraft,
  deleteNotePermanently,
  findNote,
  findNoteDraft,
  listNoteDrafts,
  restoreNote,
  saveNoteDraft,
  updateNote,
} from '.';
import { openCoreContext } from '../launch';

const DRAFT = {
  title: 'Lunch ',
  body: 'Sat by the',
  at: 1_000,
  memberIds: [],
  mood: 4,
};

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const listDraftNoteIds = async () =>
  (await listNoteDrafts(context.database)).map(({ noteId }) => noteId);

it('returns a draft after the process restarts', async () => {
  const services = await createCoreServices();
  const draft = { ...DRAFT, body: 'a'.repeat(2_000) };
  await saveNoteDraft(await openCoreContext(services), null, draft);
  await services.sqlExecutor.close();

  const { database } = await openCoreContext(services);

  expect(await listNoteDrafts(database)).toEqual([
    { ...draft, noteId: null, updatedAt: services.clock.getTime() },
  ]);
});

it.each([
  [
    'text over the limits',
    { title: 'a'.repeat(500), body: 'b'.repeat(50_000) },
  ],
  ['a title and no body', { title: 'Lunch', body: '' }],
])('keeps a draft with %s', async (_description, fields) => {
  await saveNoteDraft(context, null, { ...DRAFT, ...fields });

  expect(await findNoteDraft(context.database, null)).toMatchObject(fields);
});

it('keeps the text that follows a NUL', async () => {
  await saveNoteDraft(context, null, { ...DRAFT, body: 'one\0two' });

  expect((await findNoteDraft(context.database, null)).body).toBe('onetwo');
});

it('replaces the draft of a new note', async () => {
  await saveNoteDraft(context, null, DRAFT);

  await saveNoteDraft(context, null, { ...DRAFT, body: 'Second' });

  expect(await listNoteDrafts(context.database)).toMatchObject([
    { body: 'Second' },
  ]);
});

it('replaces the draft of an existing note', async () => {
  const note = await createNoteFixture(context);
  await saveNoteDraft(context, note.id, DRAFT);

  await saveNoteDraft(context, note.id, { ...DRAFT, body: 'Second' });

  expect((await findNoteDraft(context.database, note.id)).body).toBe('Second');
});

it('lists the latest draft first', async () => {
  const note = await createNoteFixture(context);
  await saveNoteDraft(context, null, DRAFT);
  context.clock.advanceTime(1);
  await saveNoteDraft(context, note.id, DRAFT);

  expect(await listDraftNoteIds()).toEqual([note.id, null]);
});

it('loses only the tag of a permanently deleted member', async () => {
  const wren = await createMemberFixture(context);
  const juno = await createMemberFixture(context, { name: 'Juno' });
  await saveNoteDraft(context, null, {
    ...DRAFT,
    memberIds: [wren.id, juno.id],
  });

  await context.database
    .deleteFrom('members')
    .where('id', '=', wren.id)
    .execute();

  expect(await findNoteDraft(context.database, null)).toMatchObject({
    ...DRAFT,
    memberIds: [juno.id],
  });
});

it('deletes a discarded draft', async () => {
  await saveNoteDraft(context, null, DRAFT);

  await deleteNoteDraft(context, null);

  expect(await findNoteDraft(context.database, null)).toBeNull();
});

it('deletes only the new-note draft when a note is created', async () => {
  const note = await createNoteFixture(context);
  await saveNoteDraft(context, note.id, DRAFT);
  await saveNoteDraft(context, null, DRAFT);

  await createNote(context, DRAFT);

  expect(await listDraftNoteIds()).toEqual([note.id]);
});

it('deletes only its own draft when a note is updated', async () => {
  const note = await createNoteFixture(context);
  await saveNoteDraft(context, note.id, DRAFT);
  await saveNoteDraft(context, null, DRAFT);

  await updateNote(context, note.id, DRAFT);

  expect(await listDraftNoteIds()).toEqual([null]);
});

it('rolls the update back when deleting its draft fails', async () => {
  const note = await createNoteFixture(context);
  await saveNoteDraft(context, note.id, DRAFT);
  failStatements(context, /^delete from "noteDrafts"/);

  await expect(updateNote(context, note.id, DRAFT)).rejects.toThrow(
    'injected failure',
  );

  expect(await findNote(context.database, note.id)).toEqual(note);
});

it('does not list the draft of a deleted note', async () => {
  const note = await createNoteFixture(context);
  await saveNoteDraft(context, note.id, DRAFT);

  await deleteNote(context, note.id);

  expect(await listDraftNoteIds()).toEqual([]);
});

it('lists the draft of a restored note again', async () => {
  const note = await createNoteFixture(context);
  await saveNoteDraft(context, note.id, DRAFT);
  await deleteNote(context, note.id);

  await restoreNote(context, note.id);

  expect(await listDraftNoteIds()).toEqual([note.id]);
});

it('deletes the draft of a permanently deleted note', async () => {
  const note = await createNoteFixture(context);
  await saveNoteDraft(context, note.id, DRAFT);
  await deleteNote(context, note.id);

  await deleteNotePermanently(context, note.id);

  expect(await findNoteDraft(context.database, note.id)).toBeNull();
});
