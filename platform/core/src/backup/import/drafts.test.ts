import { createContextFromFile } from '@withal/test/factories/backupDevice';
import {
  createBackupFile,
  createNoteRecord,
  getValidBackup,
  importBackupFile,
  parseBackupFile,
} from '@withal/test/factories/backupFile';
import { expect, it } from 'vitest';
import {
  importBackup,
  listSafetyCopies,
  previewImport,
  readSafetyCopy,
} from '..';
import { findNoteDraft, saveNoteDraft } from '../../notes';

const note = createNoteRecord();
const file = createBackupFile({ notes: [note] });
const draft = { title: '', body: 'Unsaved text', at: 0 };

const createContextWithDraft = async (noteId) => {
  const context = await createContextFromFile(file);
  await saveNoteDraft(context, noteId, draft);
  return context;
};

it.each([
  ['replace', 'a new note', null],
  ['replace', 'a note in the file', note.id],
  ['merge', 'a new note', null],
  ['merge', 'a note in the file', note.id],
])('%s keeps the draft of %s', async (mode, _, noteId) => {
  const context = await createContextWithDraft(noteId);
  const notes = [{ ...note, updatedAt: '2027-01-05T00:00:00Z' }];

  await importBackupFile(context, createBackupFile({ notes }), mode);

  expect(await findNoteDraft(context.database, noteId)).toMatchObject(draft);
});

it('counts in the preview the draft of a note that the file lacks', async () => {
  const context = await createContextWithDraft(note.id);

  const preview = await previewImport(
    context,
    await parseBackupFile(createBackupFile()),
  );

  expect(preview.orphanedDraftCount).toBe(1);
});

it('restores from the safety copy a draft that Replace removed', async () => {
  const context = await createContextWithDraft(note.id);
  await importBackupFile(context, createBackupFile(), 'replace');
  const [copy] = await listSafetyCopies(context.fileStore);

  const result = await readSafetyCopy(context.fileStore, copy.id);
  await importBackup(context, getValidBackup(result), { mode: 'replace' });

  expect(await findNoteDraft(context.database, note.id)).toMatchObject(draft);
});
