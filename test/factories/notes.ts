import { createNote, findNote } from '@withal/core/notes';

export const createNoteFixture = async (context, fields = {}) => {
  const noteId = await createNote(context, {
    body: 'Rough morning',
    at: context.clock.getTime(),
    ...fields,
  });
  return findNote(context.database, noteId);
};
