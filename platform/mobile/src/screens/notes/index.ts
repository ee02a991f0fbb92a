export type NoteRoutes = {
  NoteEditor: { noteId?: string; memberIds?: string[] };
};

export const NOTE_SCREENS = {};
